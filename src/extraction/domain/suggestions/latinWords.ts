import { words } from './candidate';

export const TITLES = words(`
  mr mrs ms dr prof professor coach pastor teacher tutor mentor manager director intern president
  ta ceo cto pm uncle aunt auntie unnie eonni oppa hyung noona nuna sunbae hoobae ssaem ssi nim sensei
  landlord landlady plumber electrician dentist realtor trainer barber driver host boss neighbor neighbour
  roommate classmate coworker friend buddy cousin
`);

export const LABEL_WORDS = words(`
  club team lab class cohort batch group study dorm room office work school college university uni campus
  choir band orchestra debate tennis golf soccer football basketball volleyball badminton hiking climbing
  running yoga pilates gym dance chess marketing sales finance legal design engineering accounting hr cs
  econ math physics exchange alumni volunteer project client new old mobile cell home airbnb tinder
  mom mum dad
`);

/** Labels when in lower case or standing alone, but names too: Grace Church. */
export const AMBIGUOUS_WORDS = words('church hall camp bar law art temple');

export const SHOP_WORDS = words(`
  pizza cafe coffee bakery restaurant grill dental clinic hospital pharmacy salon laundry repair auto store
  shop market bank insurance hotel taxi delivery service services support desk helpdesk center centre
  voicemail emergency spam inc ltd llc
`);

export const KOREAN_SURNAMES = words(`
  kim lee yi park choi jung jeong kang cho jo yoon yun jang lim im han oh seo shin kwon hwang ahn song
  ryu yoo yu jeon hong ko moon yang son bae baek heo nam shim noh ha kwak sung cha joo woo koo min
`);
