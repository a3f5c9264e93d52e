export const TWO_SYLLABLE_SURNAMES = [
  '남궁',
  '황보',
  '제갈',
  '사공',
  '선우',
  '서문',
  '독고',
  '동방',
];

export const COMMON_SURNAMES =
  '김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민나진지엄채원천방공현함변염여추도소석선설마길연위표명기반왕금옥육인맹제모탁국어은편용';

export const RARE_SURNAMES =
  '예경봉사부가복태목형계피두감음빈동온호범좌팽승간상갈시단견당화창옹순빙종풍엽라림리';
