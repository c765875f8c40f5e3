import { EXAMPLES } from './examples';

const pairs = (text: string) =>
  text
    .trim()
    .split(/\s*[,\n]\s*/)
    .flatMap((entry) => {
      const [forms = '', meaning = ''] = entry.split('=');
      return forms.split(' ').map((form) => [form, meaning] as const);
    });

/** Contractions (their apostrophes are gone by now) and shorthand. */
export const SHORTHAND = new Map(
  pairs(`
    dont dnt dun=do not, doesnt=does not, didnt=did not, isnt=is not, arent aint=are not, wasnt=was not
    werent=were not, havent=have not, hasnt=has not, wont=will not, cant cannot=can not, couldnt=could not
    shouldnt=should not, wouldnt=would not, nt=not, nope nah naw=no, nvm nevermind=never mind
    im=i am, ive=i have, id=i would, ill=i will, weve=we have, youre=you are, theyre=they are, its=it is
    thats=that is, theres=there is, whats wats wuts=what is, hows=how is, whens=when is, whos=who is, lets=let us
    everythings=everything is, whatcha=what are you, howd=how did, whatd=what did, gimme=give me, lemme=let me
    gonna=going to, wanna=want to, gotta=have to, outta=out of, kinda=kind of, dunno idk=not sure
    u ya=you, ur=your, r=are, n=and, da tha=the, em=them, wat wut wht=what, wen=when, shud shld=should, cud=could
    pls plz plez=please, thx ty thanx=thanks, rn=right now, atm=right now, b4=before, abt bout=about, w=with
    tmrw tmr=tomorrow, wk=week, mo mnth=month, yr=year, ppl peeps=people, rly=really, cuz coz bc=because
    smth sth=something, nuthin=nothing, qty=quantity, avail=available, oos=out of stock, exp=expire
    soldout=sold out, sellout=sell out, renue renu=renew, reup=restock, til=till, prolly=probably
    buck bucks dollar usd=dollars, cent=cents, percent=%, lb lbs pounds=pound, doz dz dozens=dozen, ea apiece=each
    oz ounces=ounce, yeah yep yup yea=yes, okay k kk=ok`),
);

/** Kitchen-table names for goods. */
export const NICKNAMES = new Map(
  pairs(`
    cuke cukes=cucumbers, zuke zukes zucc zuccs zuch courgette courgettes=zucchini, mater maters toms=tomatoes
    tater taters spud spuds=potatoes, shrooms=mushrooms, strawbs=strawberries, bluebs=blueberries
    aubergine aubergines=eggplant, punkin punkins=pumpkins`),
);

export const NUMBER_WORDS = new Map(
  pairs(`
    zero=0, one=1, two=2, three=3, four=4, five=5, six=6, seven=7, eight=8, nine=9, ten=10, eleven=11, twelve=12
    thirteen=13, fourteen=14, fifteen=15, sixteen=16, seventeen=17, eighteen=18, nineteen=19, twenty=20
    thirty=30, forty=40, fifty=50, sixty=60, seventy=70, eighty=80, ninety=90`),
);

export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

export const UNIT_WORDS =
  `each piece pound ounce kg kilo dozen pint quart gallon jar loaf bunch bag box basket
  carton bottle bar pack tray flat head ear bundle bouquet pot slice bushel cord skein stem`.split(/\s+/);

const OTHER_WORDS = `coop throw toss hike jack plus renewing restocking extending marking
  actually afternoon ago ahead already also always anymore apart asap asked away basically because
  besides both but came cents claimed completely decrease discount dollars double down empty ended entirely evening except
  finally four friday had he her higher him his hmm honestly if increase instead kindly later less lol maybe monday
  most much nearly neither night none nor off officially oh once oops planning possible pretty probably quick rather
  really reduce remember remind rest said saturday says scratch she since slash sorry such sunday switch than thank their
  them then these they think thinking those though through thursday till told tonight totally tried tuesday ugh
  undo unless until used usually very wednesday weekend well whether while whole why wiped wonder wondering yes yo
  your summer winter autumn adjust review`;

/** Words that never name a listing, and that spelling correction leaves alone. */
export const COMMON_WORDS = new Set(
  [...Object.values(EXAMPLES).flat(), ...SHORTHAND.values(), ...MONTH_NAMES, ...UNIT_WORDS, OTHER_WORDS]
    .join(' ')
    .match(/[a-z]+/g),
);
