/** Correctly spelt words that are one typing error away from a word in the rules. */
export const COMMON_WORDS = `
  addiction angle avid banner banter bat batter beach bean beast bend bet bitter black bland blank blood
  board boat bother brain brand bread break bride brunch brush bulky bunch burp butter cache call came camp
  capable card care cat chain chance charge chat cheat check cheese chess chick chin china chore chunk clam
  class clock cloud coast coffee cold cookie cool count crash cream creatine crutch cure curry dad dealt
  dear death desk despite diet dinner dish draft dream dress drink drive eight either fact fair fast father
  feat fee feed field fight film finer fire flat flavor float food fool forgot form forty found free friend
  fright fruit game garbage glass glue gold golf grain grand green grin groan guess hair half hall hand
  handy hang health hear heart heat heaven height hell hiker hill hold hole holy horse host house hunt kid
  king lake land last late later latest laugh launch lead learn least letter level lie life line list live
  long look loose lord loser lounge lunch lung main mass match meal mean meat meet memo mess milk mine money
  month moon mother mouth movie music near newer nice night pace pack paid paint pair park party pass past
  pen pick pill pin pink pizza place plain planet planner plant plate play pool poor present price print
  protein race rain range rank reach read real recent recipe report rice rider right ring rock role room
  root rule sale same scare scene school scope scream seat sell send sent share sheep sheet shift shine
  shiny ship shirt shit shoe shoot shop shore shout shower shut side sight sing site ski skin slow smell
  snack snore snow soft solar song soon sort sound soup space spain speak spend spin sport sprint square
  stack staff stand star state steak steal steep stick stock store storm story strange stranger stream
  street stretch stuck stuff sturdy sweat sweet swell swore table take talk tall task taste team tell tend
  tent test text thank there these thick thin think those though thought three throat tie tied tiger tire
  toe tone took tool touch tough town trail tree trial trick tried trip truck true trust turn user wait wake
  wall warm wary wash waste watch water wear weather weekday weigh whether while white whole wife wind wine
  winter wish word world worry worth write wrong year`
  .trim()
  .split(/\s+/);
