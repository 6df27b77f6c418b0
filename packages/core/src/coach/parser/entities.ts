import type { Sport } from '../../cardio';
import type { Equipment } from '../../exercises';
import type { BodyPart } from '../../programming';
import type { WordPattern } from './pattern';

/** Phrases, separated by commas. */
type PhraseList = string;

export const BODY_PART_PHRASES: Record<BodyPart, PhraseList> = {
  neck: 'neck, traps, cervical',
  shoulder: 'shoulder, delt, deltoid, rotator cuff, rotator, cuff, ac joint, labrum, collarbone, collar bone',
  chest: 'chest, pec, pectoral, rib, sternum',
  upperBack: 'upper back, mid back, middle back, lat, shoulder blade, scapula, rhomboid, thoracic',
  lowerBack: 'back, lower back, low back, lowerback, lumbar, spine, disc, disk, si joint, tailbone, erector',
  arm: 'arm, bicep, tricep, forearm',
  elbow: 'elbow',
  wrist: 'wrist, hand, thumb, finger, palm',
  abs: 'abs, abdominal, abdomen, core, oblique',
  hip: 'hip, hip flexor, glute, butt, piriformis, pelvis',
  groin: 'groin, adductor, inner thigh',
  hamstring: 'hamstring, hammy, hammie',
  quad: 'quad, quadricep, thigh',
  knee: 'knee, kneecap, patella, patellar, acl, mcl, meniscus, it band',
  calf: 'calf, calves, shin, achilles',
  ankle: 'ankle, foot, feet, heel, toe',
};

/** Complaints that imply their body part. */
export const CONDITION_PHRASES: Partial<Record<BodyPart, PhraseList>> = {
  neck: 'whiplash',
  shoulder: 'frozen shoulder, impingement',
  lowerBack: 'sciatica, backache, lumbago, slipped disc, herniated disc, bulging disc',
  elbow: 'tennis elbow, golfers elbow',
  wrist: 'carpal tunnel',
  abs: 'hernia',
  knee: 'runners knee, jumpers knee',
  calf: 'shin splints',
  ankle: 'plantar fasciitis',
};

export const EQUIPMENT_PHRASES: Record<Equipment, PhraseList> = {
  barbell: 'barbell, rack, squat rack, power rack, power cage, olympic bar, bar and plates',
  dumbbell: 'dumbbell, hand weights',
  machine: 'machine',
  cable: 'cable, cable machine, cable station, cable stack, pulley, functional trainer',
  smith: 'smith, smith machine',
  kettlebell: 'kettlebell',
  band: 'band, resistance band',
  pullUpBar: 'pull up bar, pullup bar, chin up bar, chinup bar, dip bar, dip station',
  bodyweight: 'bodyweight, calisthenics',
  other: 'trx, sandbag, medicine ball',
};

export const SPORT_PHRASES: Record<Sport, PhraseList> = {
  run: 'run, jog, 5 k, 10 k, 5 km, 10 km, mile, marathon',
  ride: 'ride, bike, cycling',
  walk: 'walk',
  hike: 'hike',
  row: 'rowing, erg, 2 k',
  swim: 'swim',
};

/** Monday first. */
export const WEEKDAY_PHRASES: PhraseList[] = [
  'monday, mon',
  'tuesday, tue',
  'wednesday, wed',
  'thursday, thu, thur',
  'friday, fri',
  'saturday, sat',
  'sunday, sun',
];

/** Maps the ending of an exercise name to what lifters also call it. */
export const EXERCISE_NICKNAMES: Record<string, PhraseList> = {
  deadlift: 'dead lift, dl, conventional',
  'sumo deadlift': 'sumo',
  'trap bar deadlift': 'trap bar, hex bar',
  'romanian deadlift': 'rdl, romanian, romanian dead lift',
  'stiff leg deadlift': 'sldl',
  'overhead press': 'ohp, overhead, military, strict press, over head press',
  'incline bench press': 'incline, incline press',
  'decline bench press': 'decline press',
  'bench press': 'flat bench, benchpress, bp',
  'dumbbell bench press': 'dumbbell press',
  'bulgarian split squat': 'bulgarian, bss',
  'goblet squat': 'goblet',
  'lateral raise': 'lateral, lat raise, side raise',
  'lat pulldown': 'pull down, lat pull down, lat pull',
  'leg curl': 'hamstring curl, ham curl',
  curl: 'bicep curl, arm curl',
  'nordic curl': 'nordic',
  'pull up': 'pullup',
  'chin up': 'chinup, chins',
  'push up': 'pushup, press up, pressup',
  'sit up': 'situp',
  'step up': 'stepup',
  'face pull': 'facepull',
  'leg extension': 'extension',
  'leg press': 'legpress',
  pushdown: 'push down, tricep push down',
  'skull crusher': 'skullcrusher',
  'back extension': 'hyperextension',
  'farmers carry': 'farmers walk',
};

/** Endings of exercise names that do not denote an exercise by themselves. */
export const GENERIC_NAME_ENDINGS: PhraseList = `up, down, morning, bar, to bar, sit, walk, through, apart, pull, push, hold, hang, bug,
  wheel, twist, rotation, bend, kick, jump, rope, get up, deck, raise, machine, jerk, and jerk, over, stretching, lift, climber, chair, out,
  skipping, mobility, torso, flexion, butterfly`;

/** A phrase stays a plain word where the words around it match its pattern. */
export const PLAIN_WORD_USES: Record<string, WordPattern> = {
  back: `((am|is|are|be|come|came|bring|get|got|go|put|add|cut|cutting|dial|scale|ease|it|them|welcome|while|hold|drop|switch|pull|me|right|thing) back
    | back (to|off|in|into|on|at|from|home|up|down|again|now)) & !(my|bad|sore) back`,
  'good morning': '^good morning & !morning (are|suck|hurt)',
  row: 'in row',
  dip: '(score|readiness|weight|number) ~ dip | dip in',
  clean: 'clean (slate|bulk|eating|up|out|my|your) | (eat|slate|memory|it|to) clean',
  run: 'run (late|out|on|low|short|down|me|through|behind)',
  hand: '(on|other|me) hand',
  walk: 'walk me',
  butt: '(kick|work) my butt',
  sat: 'i sat',
  machine: '(you|washing|coffee) machine',
  band: '(favourite|music|rock) band',
};
