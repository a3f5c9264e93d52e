import { foldText } from '@/lib/domain/foldText';
import { wordSet } from './word';

/** In each usual spelling. */
const KOREAN_SURNAMES = wordSet(`
  kim gim lee yi rhee ri park pak bak choi choe jung jeong chung cheong kang gang cho jo joe yoon yun youn jang
  chang lim im yim rim han hahn oh seo suh shin sin kwon gwon kweon hwang whang ahn an song ryu ryoo yoo yu you
  jeon jun chun cheon hong ko koh go moon mun yang son sohn bae pae baek paik baik back heo hur huh nam shim sim
  noh no roh ro ha kwak gwak sung seong cha joo ju chu woo wu koo ku gu goo min na ra jin chin ji jee chi eom um
  uhm chae won weon bang pang kong gong hyun hyeon ham byun byeon yeom yum yeo choo do doh so seok suk sun seon
  seol sul ma gil kil yeon wi pyo myung ki gi ban wang keum geum ok yook yuk maeng mo tak kook guk pyun bong
  ga gan gal gam gyeon kyun gyeong kyung dan doo mok beom bum bok bu boo bin sa sang seung si eo ye on eum in je jwa pi
  paeng pyeon tae namgung namkoong hwangbo jegal sunwoo
`);

/** Chinese, Vietnamese and Japanese. Like the Korean ones, they often stand first. */
const EASTERN_SURNAMES = wordSet(`
  li zhang liu chen huang zhao zhou xu zhu hu guo he lin gao luo zheng liang xie tang deng feng cao peng zeng xiao
  tian dong pan yuan cai jiang du ye cheng wei su lu ding ren shen yao zhong cui tan fan liao shi jia xia fu fang
  zou xiong bai meng qin qiu hou yin xue yan duan lei tao mao hao qian dai wong chan cheung leung lau lam ng ho
  chow tsang yeung kwok yip fung lai lo tam tsai hsu hsieh kuo chiu goh teo ong chua tay toh
  ouyang zhuge sima situ
  nguyen tran le pham hoang huynh phan vu vo dang bui ngo duong ly dinh truong trinh dao doan mai luong ta
  sato suzuki takahashi tanaka watanabe ito yamamoto nakamura kobayashi kato yoshida yamada sasaki yamaguchi
  matsumoto inoue kimura hayashi shimizu saito mori abe ikeda hashimoto ishikawa ogawa okada goto ono endo aoki
`);

const OTHER_SURNAMES = wordSet(`
  smith johnson williams brown jones miller davis wilson anderson taylor moore jackson martin thompson white harris
  clark lewis robinson walker young allen king wright hill green adams nelson baker hall campbell mitchell carter
  roberts phillips evans turner parker edwards collins stewart morris murphy cook rogers morgan cooper peterson
  reed bailey bell howard ward cox richardson wood watson brooks bennett gray hughes price sanders myers long ross
  foster powell jenkins perry russell sullivan fisher henderson coleman simmons patterson reynolds hamilton graham
  wallace west cole hayes gibson ellis stevens murray ford marshall owens harrison woods kennedy wells webb tucker
  freeman burns crawford boyd porter hunter hicks shaw holmes rice hunt black palmer mills grant knight stone dunn
  fox day lane hart walsh burke lynch marsh doe cohen garcia rodriguez martinez hernandez lopez gonzalez perez
  sanchez ramirez torres flores rivera gomez diaz cruz reyes morales ortiz gutierrez chavez ramos ruiz alvarez
  mendoza castillo jimenez moreno romero ortega silva santos costa pereira oliveira muller schmidt schneider weber
  fischer meyer wagner becker dubois dupont moreau rossi russo ivanov novak kowalski patel singh kumar sharma shah
  gupta reddy rao das roy sen nair mehta khan ali ahmed hassan hussain rahman okafor
`);

const GIVEN_NAMES = wordSet(`
  aaron abby abdul abhishek abigail ada adam aditya adrian adriana agnes ahmed aidan aiden aisha akash alan albert
  alberto alejandro alessandro alex alexa alexander alexandra alexei alexis alfredo ali alice alicia alina alison
  allison alma alyssa amanda amber amelia amina amir amira amit amy ana anand ananya anders andre andrea andreas
  andrei andres andrew andy angel angela angie anil anita anjali ankit ann anna anne annie anthony anton antonio anya
  april ariana ariel arjun arthur arun asha ashley ashok astrid audrey austin ava axel barbara barry beatriz becky
  bella ben benjamin bernard beth betty bianca bill billy blake bob bobby bonnie brad brandon brenda brendan brent
  brett brian bridget brittany brooke bruce bruno bryan caitlin caleb calvin cameron camila cara carl carla carlos
  carly carmen carol carolina caroline carrie casey cassie catherine cathy cecilia celia cesar chad charles charlie
  charlotte chelsea cheryl chiara chloe chris christian christina christine christopher christy chuck cindy claire
  clara clare claudia cody colin colleen connie connor cory courtney craig cristina crystal curtis cynthia daisy dale
  damian dan dana daniel daniela danielle danny daria darren dave david dawn dean debbie deborah deepak denise dennis
  derek devin diana diane diego dmitri dominic don donald donna dorothy doug douglas drew duncan dustin dylan ed eddie
  edgar edith eduardo edward edwin eileen elaine eleanor elena eli elias elijah elisa elise elizabeth ella ellen ellie
  elliot elsa emil emilia emilio emily emma emmanuel enrique eric erica erik erika erin esther ethan eugene eva evan
  eve evelyn ezra fabio faith farah fatima federico felipe felix fernando finn fiona florian frances francesca
  francesco francis francisco frank fred freya gabe gabriel gabriela gareth garrett gary gavin gemma geoff george
  gerald gina giovanni giulia glenn gloria gordon grace greg gregory greta guillermo gustavo gwen hailey haley hamza
  hana hanna hannah hans harold harriet harry hazel heather hector heidi helen helena henrik henry holly hope hugo ian
  ibrahim ida ignacio igor imran ines ingrid irene irina iris isaac isabel isabella isla ivan ivy jack jackie jacob
  jacqueline jade jaime jake jakub james jamie jan jane janet janice jared jasmine jason jasper javier jay jean jeff
  jeffrey jen jenna jennie jennifer jenny jeremiah jeremy jerome jerry jess jesse jessica jill jim jimmy joan joanna
  joanne joao jocelyn joe joel joey johan johanna johannes john johnny jon jonas jonathan jordan jorge jose joseph
  josephine josh joshua josie joy joyce juan judith judy julia julian julie julien juliet julio justin kai kara karen
  karim karina karl karthik katarzyna kate katherine kathleen kathryn kathy katie katrina kayla kaylee keith kelly
  kelsey ken kendra kenneth kenny kerry kevin khalid kieran kimberly kiran kirsten klaus krishna kristen kristin
  kristina kurt kyle kylie lance lara larry lars laura lauren laurent layla leah leila lena leo leon leonardo leslie
  levi liam lila lillian lily linda lindsay lisa liz logan lola lorenzo lori louis louisa louise luca lucas lucia lucy
  luis lukas luke luna lydia lynn mackenzie maddie madeline madison maggie magnus malik mandy manuel marc marcel
  marcelo marco marcos marcus margaret maria mariam mariana marie marina mario marisa mark markus marta martha marvin
  mary mason mateo mathieu matt matteo matthew matthias maureen max maxim maya megan mehmet melanie melinda melissa
  meredith mia micah michael michal michelle mickey miguel mike mila miles mina miranda mitch mohamed mohammed molly
  monica moritz muhammad nadia nadine nancy naomi natalia natalie natasha nate nathan neha neil nicholas nick nicolas
  nicole nikhil nikita nikki nikolai nina noah nora norman oleg olga olive oliver olivia omar oscar otto owen pablo
  paige pam pamela paola paolo pascal pat patricia patrick patty paul paula pavel pedro penny pete peter petra phil
  philip philippe phoebe pierre piotr pooja pradeep pranav preeti priya rachel rafael rahul raj rajesh ralph ramon
  randy raquel raul ravi ray raymond rebecca regina renee ricardo richard rick riley rishi rita rob robert roberto
  robin rodrigo roger rohan roland ron ronald ronnie rory rosa rose rosie ruben ruby ruth ryan sabrina sadie sally sam
  samantha samir samuel sandeep sandra sandy sanjay santiago sara sarah sasha saul scott sean sebastian selena serena
  sergey sergio seth shane shannon sharon shawn sheila shelby shirley shreya simon simone sofia sonia sophia sophie
  spencer stacy stan stanley stefan stella stephanie stephen steve steven stuart sue sunil suresh susan suzanne sven
  sydney sylvia tamara tanya tara tariq tatiana ted teresa terry tess tessa theo theresa thomas tiffany tim timothy
  tina tobias toby todd tom tomas tomasz tommy tony tracy travis trevor tristan troy tyler valentina valerie vanessa
  varun vera veronica vicky victor victoria vijay vikram viktor vincent violet vivek vivian vladimir vojtech walter
  warren wayne wendy wesley whitney will william wyatt xavier yasmin yuri yusuf yvonne zach zachary zack zainab zara
  zoe zoey
  aiko akira aoi ayaka daiki daisuke emi haruka haruto hina hiro hiroshi kaito kazuki keiko kenji kenta mei miho
  misaki naoki riku rin sakura satoshi shota sota takashi takeshi takumi taro tomoko yoko yui yuka yuki yuko yuta
  anh bao chi phi duc dung duy hieu huong huy khanh lan linh minh ngoc nhung phuong quang thanh thao thi thuy trang tuan
  hui jie jing ling ming ping qing ting xin ying
`);

/** The syllables of Korean given names, in each usual spelling. */
const KOREAN_SYLLABLES = wordSet(`
  a ae ah an bae beom bi bin been bo bok bom bong bum byeol byeong byul byung chae chan chang cheol cho chul chun
  da dae dam dan deok do dong doo du duk eon eu eui eum eun ga gang geon geun gi gil go gu gun gwang gyeol gyeom
  gyeong gyu gyun gyung ha hae hak han hee heon heung hi ho hong hoo hoon hu hui hun hwa hwan hwi hyang hye hyeok
  hyeon hyeong hyo hyoung hyuck hyuk hyun hyung i ik il im in ja jae jang je jee jeong ji jin jo jong joo joon joong
  joung ju jun june jung ka kang keun ki kook kuk kun kwan kwang kwon kyeong kyoung kyu kyun kyung lim lin man mi
  min moo moon mu mun myeong myoung myung na nam neul nim o oh ok on pil pyo ra rae ram ran reum ri rim rin ro rok
  ryeong ryong ryul ryung sae saem san sang se seo seob seok seol seon seong seop seul seung shi shik shin si sik
  sil sin so sol som song soo sook soon su sub suh suk sun sung sup tae taek u ui uk un ung wan won woo wook woon woong
  ye yeo yeol yeon yeong yeop yi yo yong yoo yoon you youn young yu yul yun yung
`);

/** Small words inside a name, which are often in lower case. */
const PARTICLES = wordSet(`
  af al ap av ben bin bint binti d da dal das de degli dei del della delle den der des di do dos du e el fitz i ibn l la
  las le lo los mac mc o op san st t te ten ter ul van vd vom von y zu zum zur
`);

/** These stay with the name that they stand before. */
export const COURTESY_TITLES = wordSet(
  'mr mrs ms miss mx dr sir dame mme mlle herr frau sra srta',
);

/** These stay with the name that they follow. */
export const NAME_SUFFIXES = wordSet(
  'jr sr ii iii iv vi vii phd md dds dvm esq',
);

const LONGEST_SYLLABLE = 6;
// Spanish, Slavic and Japanese surnames that their endings give away.
const SURNAME_ENDING =
  /^[a-z]{3,}(?:ez|[cs]ki|[eo]va?|enko|mura|moto|yama|[gksz]awa|(?:sh|j)ima|[sz]aki|guchi)$/;
// Two Korean syllables also spell Nami and Sana, but other languages' names lack these.
const KOREAN_SPELLING =
  /eo|eu|oo|ae|hee|hy|ye|gy|ung|yong|^ji|^min[hjks]|nho$|-/;

/** Text as the lists hold it: in lower case, without accents or dots. */
export const bareForm = (text: string) => foldText(text).replaceAll('.', '');

export const isKoreanSyllable = (bare: string) => KOREAN_SYLLABLES.has(bare);

/** A person would have it last, so Morgan Stanley is most likely a firm. */
export const isTrailingSurname = (bare: string) => OTHER_SURNAMES.has(bare);

export const isSurname = (bare: string) =>
  KOREAN_SURNAMES.has(bare) ||
  EASTERN_SURNAMES.has(bare) ||
  OTHER_SURNAMES.has(bare) ||
  SURNAME_ENDING.test(bare);

function isTwoSyllables(bare: string): boolean {
  for (let at = Math.min(LONGEST_SYLLABLE, bare.length - 1); at > 0; at -= 1) {
    if (
      isKoreanSyllable(bare.slice(0, at)) &&
      isKoreanSyllable(bare.slice(bare[at] === '-' ? at + 1 : at))
    )
      return !isKoreanSyllable(bare) && !isSurname(bare);
  }
  return false;
}

export const isGivenName = (bare: string) =>
  GIVEN_NAMES.has(bare) || isTwoSyllables(bare);

export const isKoreanGivenName = (bare: string) =>
  KOREAN_SPELLING.test(bare) && isTwoSyllables(bare);

const holdsKoreanSurname = (words: readonly string[]) =>
  words.some((bare) => KOREAN_SURNAMES.has(bare));

/** Two Korean syllables count only beside a Korean surname, as they also spell Rojo and Durán. */
export const holdsGivenName = (words: readonly string[]) =>
  words.some((bare) => GIVEN_NAMES.has(bare)) ||
  (holdsKoreanSurname(words) && words.some(isTwoSyllables));

/** Minji Kim or Kim Min Ji. */
export const holdsKoreanFullName = (words: readonly string[]) =>
  holdsKoreanSurname(words) &&
  (words.some(isKoreanGivenName) ||
    words.filter((bare) => isKoreanSyllable(bare) || KOREAN_SURNAMES.has(bare))
      .length >= 3);

/** It belongs to a name, but is neither its family nor its given name: van, Dr, Jr. */
export const isNameAffix = (bare: string) =>
  PARTICLES.has(bare) || COURTESY_TITLES.has(bare) || NAME_SUFFIXES.has(bare);

export const isKnownNamePart = (bare: string) =>
  isSurname(bare) ||
  isKoreanSyllable(bare) ||
  isNameAffix(bare) ||
  isGivenName(bare);
