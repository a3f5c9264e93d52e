import { vocabularyOf, wordSet } from './word';

const TITLES = `
  prof professor coach teacher tutor mentor mentee instructor lecturer advisor adviser counselor principal student
  manager director supervisor intern president treasurer founder cofounder chairman officer executive engineer
  developer designer analyst consultant recruiter researcher scientist coordinator specialist producer editor
  photographer architect accountant lawyer attorney solicitor agent broker realtor landlord landlady tenant plumber
  mechanic handyman contractor builder roofer cleaner landscaper locksmith movers dentist doctor therapist physio
  chiropractor vet pharmacist surgeon trainer hairdresser stylist caterer chef captain capt
  sgt lt rev reverend rabbi ceo cto cfo coo cmo vp neighbor neighbour roommate roomie flatmate housemate classmate
  teammate coworker colleague client customer leader lead owner assistant secretary chair chairperson organizer
  organiser speaker moderator administrator technician inspector receptionist representative rep associate fellow
  trainee apprentice dealer buyer seller banker adjuster installer exterminator groomer florist decorator planner
  librarian midwife optometrist orthodontist dietitian masseuse referee umpire journalist reporter writer author
  artist drummer guitarist bassist pianist vocalist conductor guest visitor delegate expert investor unnie unni eonni
  eonnie oppa noona nuna sunbae seonbae sunbaenim hoobae hubae ssaem ssam ssi sensei senpai svp vice deputy
`;

const RELATIVES = `
  mom mum mommy mummy mother dad daddy father parent parents wife husband hubby spouse daughter kid kids grandma
  grandpa granny grandmother grandfather stepmom stepdad girlfriend boyfriend gf bf fiance fiancee eomma umma omma
  appa fiancé fiancée
`;

const COMPANIONS = `
  uncle aunt auntie aunty brother bro sis niece nephew friend bff bestie partner babysitter sitter nanny
`;

const BUSINESSES = `
  pizza pizzeria cafe bakery restaurant grill diner bistro deli sushi kitchen takeaway dental clinic pharmacy salon
  spa nails laundry cleaners repair repairs auto motors garage plumbing roofing store shop market hotel taxi delivery
  service services desk helpdesk hotline voicemail inc ltd llc llp plc gmbh corp corporation company holdings
  industries enterprises associates partners solutions systems technologies labs ventures realty airlines studios
  consultants properties barbershop takeout burgers tacos bbq brewery catering apartments towing tires landscaping
  traders hospital academy institute association society foundation federation alliance agency studio café center
  centre
`;

// Groups, subjects, work, pastimes and notes.
const LABELS = `
  club team lab class cohort batch group squad union committee chapter rotary toastmasters cappella acapella ensemble
  chorus initiative forum community network meetup conference workshop seminar course program programme bootcamp
  hackathon summit retreat volunteer volunteers volunteering scouts alumni alum member members family friends study
  dorm room school highschool preschool daycare kindergarten elementary college university univ uni library faculty
  department dept grad undergrad postdoc freshman sophomore exchange grade year fraternity sorority frat thesis
  capstone project research tutoring lessons youth ministry fellowship mosque army navy military pta

  psych orgo calc calculus algebra biochem neuro neuroscience anatomy astronomy journalism humanities lecture math
  maths physics chemistry chem bio science sciences computer computing econ stats history literature philosophy
  medicine medical nursing architecture arts studies international mechanical electrical chemical civil industrial
  political environmental social public language korean japanese chinese spanish cs mba esl

  work office business startup freelance marketing finance legal design engineering accounting hr qa ux pr ops product
  software hardware data tech digital security support admin management consulting recruiting purchasing payroll
  billing backend frontend devops media telecom electric energy capital insurance mortgage tax estate property health
  healthcare pharma foods global vendor supplier internship interview networking warehouse retail reception hq
  compliance procurement audit treasury strategy advertising publishing manufacturing maintenance facilities quality
  infrastructure platform financial investment investments banking development training government entertainment slack
  zoom reddit snapchat barclays google amazon facebook netflix intel nvidia oracle ibm cisco adobe salesforce lyft
  airbnb spotify stripe shopify deloitte accenture mckinsey kpmg pwc boeing siemens pfizer sony toyota walmart costco
  starbucks ikea verizon comcast fedex samsung hyundai naver kakao coupang posco hynix nexon huawei tencent nasa acme
  github qualcomm nokia fujitsu hitachi alibaba bytedance tiktok paypal openai bloomberg jpmorgan snu kaist unist
  yonsei hanyang sogang ewha skku harvard ucla ucsd ucl usc nyu nus

  choir band orchestra music guitar violin drums theatre theater drama improv film movie photo debate chess poker
  trivia games gaming anime books writing pottery painting knitting cooking baking coding tennis golf soccer football
  futsal basketball baseball softball volleyball badminton pickleball squash hockey rugby cricket lacrosse frisbee
  bowling hiking climbing bouldering camping fishing running runners marathon cycling bike swim swimming surf surfing
  ski skiing skating sailing rowing diving boxing judo karate taekwondo bjj yoga pilates zumba crossfit gym fitness
  workout sports dance dancing ballet salsa travel trip party wedding festival concert pub tinder bumble hinge
  instagram insta linkedin twitter discord whatsapp craigslist ebay marketplace dog

  old mobile cell phone number landline fax home apartment apt upstairs downstairs personal private temp backup other
  unknown emergency spam scam ex former and not answer info name email address from at of for with via next door floor
  building bldg unit suite ext extension downtown city village county national neighborhood hometown childhood local main
  front second primary secondary previous current remote online car lawn hair lashes massage cleaning moving rental
  rent lease parking storage furniture airport flight bus hostel condo hvac wifi internet electricity utilities
  blocked seoul busan korea tokyo japan nyc chicago seattle toronto
`;

const RARE_SURNAMES = `
  sales cloud coffee bible call council crew boston book new campus board league uber staff
`;

export const ALPHABETIC_VOCABULARY = vocabularyOf({
  label: LABELS + RARE_SURNAMES,
  business: BUSINESSES,
  title: TITLES,
  relative: RELATIVES,
  companion: COMPANIONS,
});

/** These are names or initials as often as not: Samantha Barber, Colin Church, SK Kim. */
export const OFTEN_NAMES = vocabularyOf({
  title: `barber driver pastor priest boss nurse judge host painter gardener tailor butcher carpenter chief head senior
    pm pl pd ta ra`,
  companion: 'cousin sister',
  label: `church temple hall camp bar bank law art house english french german apple piano jazz london paris berlin
    oxford high middle charity job meta stanford yale mit sk lg kt cj gs pt it ai the ee ui uk usa`,
});

/** Labels that are a surname to a few: Anna Sales. */
export const RARELY_NAMES = wordSet(RARE_SURNAMES);
