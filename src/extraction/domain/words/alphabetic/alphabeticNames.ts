import { wordSet } from '../word';

/** In each usual spelling. */
export const KOREAN_SURNAMES = wordSet(`
  kim gim lee yi rhee ri park pak bak choi choe jung jeong chung cheong kang gang cho jo joe yoon yun youn jang
  chang lim im yim rim han hahn oh seo suh shin sin kwon gwon kweon hwang whang ahn an song ryu ryoo yoo yu you
  jeon jun chun cheon hong ko koh go moon mun yang son sohn bae pae baek paik baik back heo hur huh nam shim sim
  noh no roh ro ha kwak gwak sung seong cha joo ju chu woo wu koo ku gu goo min na ra jin chin ji jee chi eom um
  uhm chae won weon bang pang kong gong hyun hyeon ham byun byeon yeom yum yeo choo do doh so seok suk sun seon
  seol sul ma gil kil yeon wi pyo myung ki gi ban wang keum geum ok yook yuk maeng mo tak kook guk pyun bong
  ga gan gal gam gyeon kyun gyeong kyung dan doo mok beom bum bok bu boo bin sa sang seung si eo ye on eum in je jwa pi
  paeng pyeon tae namgung namkoong hwangbo jegal sunwoo
`);

/** Chinese, Vietnamese, Japanese and others, without accents. */
export const OTHER_SURNAMES = wordSet(`
  li zhang liu chen huang zhao zhou xu zhu hu guo he lin gao luo zheng liang xie tang deng feng cao peng zeng xiao
  tian dong pan yuan cai jiang du ye cheng wei su lu ding ren shen yao zhong cui tan fan liao shi jia xia fu fang
  zou xiong bai meng qin qiu hou yin xue yan duan lei tao mao hao qian dai wong chan cheung leung lau lam ng ho
  chow tsang yeung kwok yip fung lai lo tam tsai hsu hsieh kuo chiu goh teo ong chua tay toh
  ouyang zhuge sima situ
  nguyen tran le pham hoang huynh phan vu vo dang bui ngo duong ly dinh truong trinh dao doan mai luong ta
  sato suzuki takahashi tanaka watanabe ito yamamoto nakamura kobayashi kato yoshida yamada sasaki yamaguchi
  matsumoto inoue kimura hayashi shimizu saito mori abe ikeda hashimoto ishikawa ogawa okada goto ono endo aoki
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
  wolf little post block ball bond snow wall wise case fields bridges rivers powers strong best winter winters bird
  small gates page noble shields meadows bloom branch bean cross golden
`);

export const GIVEN_NAMES = wordSet(`
  aaron abby abigail ada adam adrian ahmed aidan aiden aisha alan albert alejandro alex alexa alexander alexandra
  alexis ali alice alicia alison allison alyssa amanda amber amelia amir amit amy ana ananya andre andrea andres
  andrew andy angela anita ann anna anne annie anthony antonio april arjun arthur ashley audrey austin ava barbara
  becky bella ben benjamin beth betty bill billy blake bob bobby brad brandon brenda brett brian brittany brooke
  bruce bruno bryan caleb cameron camila carl carla carlos carmen carol caroline carrie casey catherine cathy chad
  charles charlie charlotte chelsea chloe chris christian christina christine christopher cindy claire clara
  claudia cody colin connor courtney craig cynthia daisy dan dana daniel daniela danielle danny dave david dean
  debbie deborah dennis derek diana diane diego dmitri don donald donna doug dylan ed eddie eduardo edward elena
  eleanor eli elijah elizabeth ella ellen ellie emily emma eric erica erik erin esther ethan eugene eva evan eve
  evelyn fatima felix fernando finn fiona francesca francisco frank fred gabriel gabriela gary gavin george gina
  giulia gloria grace greg gregory hailey haley hana hannah hans harry hazel heather helen henry holly hugo ian ida
  irene iris isaac isabel isabella isla ivan ivy jack jackie jacob jade jake james jamie jan jane janet jared
  jasmine jason javier jay jean jeff jeffrey jen jenna jennifer jenny jeremy jerry jess jesse jessica jill jim
  jimmy joan joanna joe joel joey john johnny jon jonas jonathan jordan jorge jose joseph josh joshua joy joyce
  juan judy julia julian julie justin karen kate katherine kathy katie kayla keith kelly ken kenneth kevin kimberly
  kristen kyle lara larry lars laura lauren layla leah lena leo leon leslie liam lily linda lindsay lisa liz logan
  louis louise luca lucas lucia lucy luis luke luna lydia madison maggie manuel marc marco marcus margaret maria
  marie mario mark marta martha mary mason mateo matt matthew max maya megan melanie melissa mia michael michelle
  miguel mike mila miles mina miranda mohamed mohammed molly monica muhammad nadia nancy naomi natalia natalie
  natasha nate nathan neha neil nicholas nick nicolas nicole nina noah nora olga oliver olivia omar oscar owen
  pablo paige pam pat patricia patrick paul paula pedro pete peter phil philip phoebe pierre pooja priya rachel
  rafael rahul raj ravi ray rebecca ricardo richard rick riley rita rob robert roberto robin roger rohan ron rosa
  rose ruby ruth ryan sally sam samantha samuel sandra sara sarah scott sean sebastian sergio seth shane shannon
  sharon shawn simon sofia sophia sophie stacy stefan stella stephanie stephen steve steven sue susan sydney tara
  ted teresa tess tessa theo thomas tiffany tim timothy tina toby todd tom tommy tony tracy travis trevor tyler
  valentina valerie vanessa vera veronica victor victoria vincent violet vivian walter wendy will william yusuf
  zach zachary zara zoe
  abdul abhishek aditya adriana agnes akash alberto alessandro alexei alfredo alina alma amina amira anand anders
  andreas andrei angel angie anil anjali ankit anton anya ariana ariel arun asha ashok astrid axel barry beatriz
  bernard bianca bonnie brendan brent bridget caitlin calvin cara carly carolina cassie cecilia celia cesar cheryl
  chiara christy chuck clare colleen connie cory cristina crystal curtis dale damian daria darren dawn deepak denise
  devin dominic dorothy douglas drew duncan dustin edgar edith edwin eileen elaine elias elisa elise elliot elsa emil
  emilia emilio emmanuel enrique erika ezra fabio faith farah federico felipe florian frances francesco francis freya
  gabe gareth garrett gemma geoff gerald giovanni glenn gordon greta guillermo gustavo gwen hamza hanna harold harriet
  hector heidi helena henrik hope ibrahim ignacio igor imran ines ingrid irina jacqueline jaime jakub janice jasper
  jennie jeremiah jerome joanne joao jocelyn johan johanna johannes jorge josephine josie judith julien juliet julio
  kai kara karim karina karl karthik katarzyna kathleen kathryn katrina kaylee kelsey kendra kenny kerry khalid kieran
  kiran kirsten klaus krishna kristin kristina kurt kylie lance laurent leila leonardo levi lila lillian lola lorenzo
  lori louisa lukas lynn mackenzie maddie madeline magnus malik mandy marcel marcelo marcos mariam mariana marina marisa
  markus marvin mathieu matteo matthias maureen maxim mehmet melinda meredith micah michal mickey mitch moritz nadine
  nikhil nikita nikki nikolai norman oleg olive otto pamela paola paolo pascal patty pavel penny petra philippe piotr
  pradeep pranav preeti rajesh ralph ramon randy raquel raul raymond regina renee rishi rodrigo roland ronald ronnie
  rory rosie ruben sabrina sadie samir sandeep sandy sanjay santiago sasha saul selena serena sergey sheila shelby
  shirley shreya simone sonia spencer stan stanley stuart sunil suresh suzanne sven sylvia tamara tanya tariq tatiana
  terry theresa tobias tomas tomasz tristan troy varun vicky vijay vikram viktor vivek vladimir vojtech warren wayne
  wesley whitney wyatt xavier yasmin yuri yvonne zack zainab zoey
  aiko akira aoi ayaka daiki daisuke emi haruka haruto hina hiro hiroshi kaito kazuki keiko kenji kenta mei miho
  misaki naoki riku rin sakura satoshi shota sota takashi takeshi takumi taro tomoko yoko yui yuka yuki yuko yuta
  anh bao chi phi duc dung duy hieu huong huy khanh lan linh minh ngoc nhung phuong quang thanh thao thi thuy trang tuan
  hui jie jing ling ming ping qing ting xin ying
`);

/** The syllables of Korean given names, in each usual spelling. */
export const KOREAN_SYLLABLES = wordSet(`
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
export const PARTICLES = wordSet(`
  af al ap av ben bin bint binti d da dal das de degli dei del della delle den der des di do dos du e el fitz i ibn l la
  las le lo los mac mc o op san st t te ten ter ul van vd vom von y zu zum zur
`);

/** These stay with the name that they stand before. */
export const COURTESY_TITLES = wordSet(
  'mr mrs ms miss mx dr sir dame mme mlle herr frau sra srta bay bayan',
);

/** These stay with the name that they follow. */
export const NAME_SUFFIXES = wordSet(
  'jr sr ii iii iv vi vii phd md dds dvm esq',
);
