import { vocabularyOf, wordSet } from '../word';

const TITLES = `
  prof professor coach teacher tutor mentor mentee instructor lecturer advisor adviser counselor principal student
  manager director supervisor intern president treasurer founder cofounder chairman officer executive engineer
  developer designer analyst consultant recruiter researcher scientist coordinator specialist producer editor
  photographer architect accountant lawyer attorney solicitor agent broker realtor landlord landlady tenant plumber
  electrician mechanic handyman contractor builder roofer cleaner landscaper locksmith movers dentist doctor
  therapist physio chiropractor pediatrician vet pharmacist surgeon trainer hairdresser stylist babysitter sitter
  nanny caterer chef captain capt sgt lt rev reverend rabbi ceo cto cfo coo cmo vp neighbor neighbour roommate
  roomie flatmate housemate classmate teammate coworker colleague   client customer leader lead owner
  assistant secretary chair chairperson scribe maintainer organizer organiser speaker moderator administrator
  technician inspector receptionist representative rep associate fellow trainee apprentice dealer buyer
  seller banker adjuster installer exterminator groomer florist decorator planner librarian midwife optometrist
  orthodontist physician psychiatrist dietitian masseuse referee umpire journalist reporter writer author artist
  drummer guitarist bassist pianist vocalist conductor guest visitor observer delegate expert investor
  unnie unni eonni eonnie oppa noona nuna sunbae seonbae sunbaenim hoobae hubae ssaem ssam ssi sensei senpai
  chị cô chú bác thầy sếp
`;

const RELATIVES = `
  mom mum mommy mummy mother dad daddy father parent parents wife husband hubby spouse daughter kid kids grandma
  grandpa granny grandmother grandfather stepmom stepdad girlfriend boyfriend gf bf fiance fiancee fiancé fiancée
  eomma umma omma appa mamá papá mẹ bố vợ chồng мама папа жена муж
`;

const COMPANIONS = `
  uncle aunt auntie aunty cousin brother sister bro sis niece nephew friend bff bestie partner
`;

const BUSINESSES = `
  pizza pizzeria cafe café bakery restaurant grill diner bistro deli sushi kitchen takeaway dental clinic pharmacy
  salon spa nails laundry cleaners repair repairs auto motors garage plumbing roofing store shop market hotel taxi
  delivery service services desk helpdesk hotline voicemail inc ltd llc llp plc gmbh corp corporation company
  holdings industries enterprises associates partners solutions systems technologies labs ventures realty airlines studios consultants properties barbershop
  takeout burgers tacos bbq brewery catering apartments towing tires landscaping traders
`;

const GROUPS = `
  club team lab class cohort batch group crew squad society association union council committee board chapter
  rotary toastmasters cappella acapella ensemble chorus foundation alliance initiative forum federation
  league community network meetup conference workshop seminar course program programme bootcamp hackathon summit
  retreat orientation volunteer volunteers volunteering scouts alumni alum member members staff family
  friends study dorm room school highschool preschool daycare kindergarten elementary college university univ uni
  academy institute campus library faculty department dept grad undergrad postdoc freshman sophomore exchange
  grade year fraternity sorority frat thesis capstone project research tutoring lessons bible youth ministry fellowship mosque
  army navy military pta
`;

const SUBJECTS = `
  psych orgo calc calculus algebra biochem neuro neuroscience anatomy astronomy journalism humanities lecture
  math maths physics chemistry chem bio science sciences computer computing econ stats history literature
  philosophy geography medicine medical nursing education architecture arts studies relations international
  mechanical electrical chemical civil industrial political environmental social public language korean japanese
  chinese spanish cs ee mba esl
`;

const WORK = `
  work job office business startup freelance marketing sales finance legal design engineering accounting hr qa ux
  ui pr ops operations product software hardware data tech technology digital security support admin management
  consulting recruiting logistics purchasing payroll billing backend frontend devops cloud media studio agency
  telecom electronics electric energy capital insurance mortgage tax estate property construction hospital health
  healthcare pharma foods global vendor supplier internship interview networking warehouse retail reception hq
  compliance procurement audit treasury strategy advertising publishing manufacturing maintenance facilities quality
  infrastructure platform financial investment investments banking development training government entertainment
  slack zoom zillow dropbox reddit snapchat doordash expedia yahoo rakuten unilever nestle adidas barclays
  google microsoft amazon facebook netflix intel nvidia oracle ibm cisco adobe salesforce uber lyft airbnb
  spotify stripe shopify deloitte accenture mckinsey kpmg pwc boeing siemens pfizer sony toyota walmart costco
  starbucks ikea verizon comcast fedex samsung hyundai naver kakao coupang posco hynix nexon huawei tencent nasa
  acme linux cloudflare atlassian canonical github mozilla vmware qualcomm ericsson nokia fujitsu hitachi alibaba bytedance tiktok paypal openai bloomberg jpmorgan
  snu kaist postech unist yonsei hanyang sogang ewha skku harvard ucla ucsd ucl usc nyu nus
`;

const LEISURE = `
  choir band orchestra music guitar violin drums theatre theater drama improv film movie photo photography debate
  chess poker trivia games gaming anime book books writing pottery painting knitting cooking baking coffee coding
  tennis golf soccer football futsal basketball baseball softball volleyball badminton pickleball squash hockey
  rugby cricket lacrosse frisbee bowling hiking climbing bouldering camping fishing running runners marathon
  cycling bike swim swimming surf surfing ski skiing skating sailing rowing diving boxing judo karate taekwondo bjj
  yoga pilates zumba crossfit gym fitness workout sports dance dancing ballet salsa travel trip party wedding
  festival concert pub tinder bumble hinge instagram insta linkedin twitter discord whatsapp craigslist ebay
  marketplace dog
`;

const NOTES = `
  new old mobile cell phone number landline fax home apartment apt upstairs downstairs personal private temp
  backup other unknown emergency spam scam ex former the and not answer call info name email address yes
  from at of for with via next door floor building bldg unit suite ext extension downtown city county national
  neighborhood hometown childhood local main front second primary secondary previous current remote online
  independent invited car lawn hair lashes massage cleaning moving rental rent lease
  parking storage furniture couch tickets airport flight train bus station hostel condo hvac wifi internet cable
  appliance pest electricity utilities water lost found blocked wrong only cute funny blonde random spin
  seoul busan korea tokyo japan nyc usa uk chicago boston seattle toronto
  lớp cty clb nhóm trabajo oficina ventas travail arbeit работа
`;

export const ALPHABETIC_VOCABULARY = vocabularyOf([
  ['label', GROUPS + SUBJECTS + WORK + LEISURE + NOTES],
  ['business', BUSINESSES],
  ['title', TITLES],
  ['relative', RELATIVES],
  ['companion', COMPANIONS],
]);

/** Jobs that are names too: Samantha Barber. */
export const TITLES_OR_NAMES = wordSet(`
  barber driver pastor priest boss nurse judge host painter gardener tailor butcher carpenter chief cousin sister
`);

/** Labels that are names or initials too: Grace Church, SK Kim. */
export const LABELS_OR_NAMES = wordSet(`
  church temple hall camp bar bank law art house english french german apple piano jazz london paris berlin oxford
  charity job meta stanford yale mit sk lg kt cj gs pm pt it ai ta ra the ee ui uk usa
`);

/** Words of the vocabulary that are a surname to a few: Anna Sales. */
export const RARELY_NAMES = wordSet(`
  train water cable sales cloud coffee bible call council crew boston book new campus board league uber leader staff
`);
