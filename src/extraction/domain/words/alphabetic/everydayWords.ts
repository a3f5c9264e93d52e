import { wordSet } from '../word';

const EVERYDAY_WORDS = wordSet(`
  access account act action active advance advanced adventure affairs age air alabama alley alpha america american
  anchor animal annual apex app arc area arena arizona arrow asian asset athletic atlantic atlas audio avenue award
  axis baby back ball base basic basket bay beach bean bear beat beauty bed bee beer best beta better beyond big
  birch bird bit black block bloom blue boat body bold bond boot border bottle bowl box boys brain branch brand
  brave bread break breakfast brew brick bridge bright british brook bros brunch buddy build cabin cake california
  canada canal candle canyon cap cape carbon card care career cargo cart case cash castle cat cause cave cedar
  center central centre chain challenge champion change channel chapel charter check chi child children choice
  cinema circle citizen classic clean clear cliff climate clock coal coast code coin cold collective color colorado
  colour comedy comet comfort common compass concept connect contact content control copper core corner corps
  cottage country court cove craft creative creek crest cross crowd crown culture cup cycle daily dark day deal deep
  deer delight delta desert dinner direct discovery district division dock dragon dream drive drop duck eagle early
  earth east eastern easy echo edge element elite elm empire engine enterprise epsilon equity era europe european
  evening event ever express eye face factor factory fair falcon fall fan farm fashion fast federal field final fine
  fire first fish fit five flag flake flash flat fleet florida flow flower fly focus folk food foot force forest
  forge fort forward four frame free freedom fresh friday frontier fruit fuel full fun fund fusion future galaxy
  gallery game gamma garden gas gate gear gem giant gift girls glass glee globe goal gold golden good grain grand
  granite graph great green grid ground grove growth guard guide guild guy habitat half hand happy harbor harbour
  harvest hat haven hawk head heart heights help heritage hero hidden high highland hike hill hive holiday hollow
  holy honey honor horizon horse hot hour hub human ice idea illinois image impact index industry ink inn inner
  insight iron island jet journey jump jungle just kappa key kind kings lady lake lambda land landing lane last late
  launch leaf learning legacy legend lemon level liberty life lift light lime line link lion list little live living
  lock lodge loft logic loop lounge lower lucky lunar lunch machine magic mail maker mall manor map maple marine
  mart mass master match matrix meadow meeting memorial men merit metal metro mexico michigan micro middle mile mill
  mind mint mission mix mock model modern monday money moon morning motor mount mountain move museum nation native
  natural nature nest net news night noble node north northern note nova oak oasis ocean ohio olympiad olympic omega
  one open orange orbit orchard order oregon organic origin outdoor owl pacific pack page paint palace palm panda
  panel paper paradise parish pass path pay peace peak peer penn people pet phi pilot pine pink pioneer pixel place
  plan planet plant play players plaza plus pod point polar policy polo pond pool pop port post power premier press
  pride prime print pro progress psi pulse pure purple quantum quarter quest quick quiz race radio rail rain rainbow
  ranch range rapid reach reading real record red reef region regional relay relief rescue reserve resort resource
  review riders ridge right ring rise rising river road rock rocket root round route royal run rural safe safety
  sail salt sand saturday scholar scout screen sea season secret section seed select sense seven shadow share shell
  shield shift ship shore show side sight sigma sign signal silver simple singers site six skill sky slow small
  smart snow solar solid soul sound source south southern space spark speed sphere spirit sport spot spring square
  stack stage standard star start state steam steel step stone storm story stream street strong style sugar sun
  sunday sunny sunrise sunset super supply sweet swift system table talent talk target task tau tea terrace test
  texas theta think third three thunder thursday tide tiger timber time today tool top torch total touch tour tower
  town toy track trade trading trail transit transport tree trial triangle tribe true trust tuesday twin two
  ultimate ultra umbrella united unity universal upper urban utah valley valor value vector venture vertex view
  village vine vintage vision vista vital voice walk wall watch wave way wealth web wednesday weekend wellness west
  western wheel white wild wind window wine wing winter wise wolf wolves women wonder woods word world yacht yard
  yellow zero zeta zone
`);

const SHORTEST_PART = 3;
const SHORTEST_COMPOUND = 8;

const isListed = (word: string) =>
  EVERYDAY_WORDS.has(word) ||
  (word.endsWith('s') && EVERYDAY_WORDS.has(word.slice(0, -1)));

/** An English word that groups and places are named with, or two in one: riverside. Any may be a surname too. */
export function isEverydayWord(lower: string): boolean {
  if (isListed(lower)) return true;
  if (lower.length < SHORTEST_COMPOUND) return false;
  for (let at = SHORTEST_PART; at <= lower.length - SHORTEST_PART; at += 1) {
    if (EVERYDAY_WORDS.has(lower.slice(0, at)) && isListed(lower.slice(at)))
      return true;
  }
  return false;
}
