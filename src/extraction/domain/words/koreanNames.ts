import { wordSet } from './word';

export const TWO_SYLLABLE_SURNAMES = wordSet(
  '남궁 황보 제갈 사공 선우 서문 독고 동방',
);

export const TOP_SURNAMES = '김이박최정강조윤장임한오서신권황안송류전홍';
export const COMMON_SURNAMES =
  '고문양손배백허유남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반왕금옥육인맹제모탁국어은편용';
export const RARE_SURNAMES =
  '예경봉사부가복태목형계피두감음빈동온호범좌팽승간상갈시단견당화창옹순빙종풍엽라림리궁평아내매초';

/** The first syllable of a given name. */
export const USUAL_FIRSTS =
  '가건경광범순철규나다도동라명미민병보상서선성세소수승시아연영예용우원유윤은재정종주준지진찬창채태하해현형혜호효희';
/** The last syllable of a given name. */
export const USUAL_LASTS =
  '겸경규근기나람리린림미민범빈서석선섭성솔수숙순승식아연영용우욱웅원윤율은인일자재정주준지진찬철하혁현형혜호환후훈희';
/** Less common, in either place. */
export const OTHER_SYLLABLES =
  '갑강걸검겸결계고곤관광교구국권균금길꽃난남내녀녕노누늘니단달담대덕돈두득든란랑래량려련렬령례로록롬롱룡루류륜름마만모목무묵문바배백별복본봄봉분비빛사산삼새설솜송술슬신실심안애양언엄엘여열엽오옥온완왕요운월위을음의이익임장전제조중천청초춘충치탁택평표필학한함항행향헌협홍화황회후휘흔흠흥';

/** Given names that their syllables do not give away, or that end like an honorific. */
export const WHOLE_GIVEN_NAMES = wordSet(`
  하늘 가을 여름 겨울 바다 노을 구름 이슬 슬기 아름 다솜 나래 초롱 새롬 새봄 보라 소라 사랑 소망 믿음 기쁨
  누리 마루 한결 한별 한솔 한울 한빛 은별 샛별 빛나 힘찬 으뜸 우람 다운 고운 고은 단비 은비 꽃님 별님 달님
  해님 햇님 수님 순님 정님 복님 옥님 한샘 은샘 이샘 늘샘 참샘 새샘 빛샘 이든 이안 로운 로아
  루아 리아 리안 라온 다온 가온 시온 요한 요셉 다윗 한나 한슬 예슬 윤슬 예솔 초아 초희 송이 잔디 장미 새벽
  태양 햇살 하랑 하얀 푸름 푸른 보름 겨레 나라 도담 소담 예담 예닮 꽃잎 풀잎 솔잎 열매 두리 미르 온유 산들
  지인 수석 형수 제수 동기 성도 소령
  태형 준형 재형 도형 민형 주형 시형 진형 근형 규형 기형 동형 세형 승형 소형 윤형 은형 지형 찬형 건형 제형
`);

/** Names from other languages, as they are spelt in Hangul. */
export const FOREIGN_NAMES = wordSet(`
  존 톰 폴 잭 벤 마이클 제임스 케빈 데이비드 다니엘 크리스 크리스티나 크리스틴 알렉스 알렉산더 알렉산드라
  앤드류 브라이언 제이슨 에릭 피터 토마스 로버트 윌리엄 스티브 스티븐 라이언 저스틴 매튜 조나단 조셉 마크
  니콜라스 사무엘 리처드 에밀리 제시카 제니 제니퍼 엘리자베스 그레이스 레이첼 올리비아 소피아 엠마 에이미
  클로이 캐서린 스테파니 빅토리아 이사벨라 마리아 에스더 미셸 줄리아 엘레나 나탈리아 아나스타샤 무함마드
  스미스 존슨 브라운 윌슨 밀러 테일러 존스 가르시아 사토 스즈키 다나카 타나카 다카하시 와타나베 이토 야마다
  야마모토 나카무라 고바야시 사쿠라 유키 하루카 응우옌 응웬 쩐
`);
