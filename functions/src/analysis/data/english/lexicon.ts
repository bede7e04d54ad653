import {
  CLAUSE_END,
  createOpeningPatternBuilder,
  createWordPattern,
  createWordSet,
} from '../patterns';
import type { Lexicon } from '../types';

const createOpeningPattern = createOpeningPatternBuilder(
  'oh|o|ah|well|why|now|then|and|but|so|just',
);

export const ENGLISH_LEXICON: Lexicon = {
  speechActs: {
    evasion: createOpeningPattern(
      `I (?:don't|do not|hardly|scarcely) (?:know|remember|recall)${CLAUSE_END}`,
      `I (?:can't|cannot|couldn't) (?:say|tell|tell you|remember)${CLAUSE_END}`,
      `(?:nothing|perhaps|maybe|possibly|no reason|no matter)${CLAUSE_END}`,
      "never mind|who knows|(?:it|that) depends|it (?:doesn't|does not) matter",
    ),
    denial: createOpeningPattern(
      `(?:no|nay|nope|never|not at all|not in the least|by no means)${CLAUSE_END}`,
      `(?:certainly|of course|absolutely) not${CLAUSE_END}`,
    ),
    agreement: createOpeningPattern(
      `(?:yes|yeah|aye?|certainly|of course(?!,)|very well|all right|okay|exactly|quite so|agreed)${CLAUSE_END}`,
    ),
    objection: createOpeningPattern('but|yet|on the contrary|all the same'),
    refusal: createOpeningPattern(
      'I (?:refuse|decline|forbid)|out of the question',
      `I (?:won't|will not|shan't|shall not)(?:${CLAUSE_END}| (?:do|go|have|let|allow|hear|listen|stand|give|stay|marry|sign))`,
    ),
    command: createOpeningPattern(
      "(?:don't|do not)(?! (?:know|care|think so|I|we|they|he|she|it))",
      '(?:tell|give|show|bring|leave|help|answer|follow|ask|call|send) (?:me|him|her|them|it|the|your)',
      '(?:come|go|get) (?:here|in|out|away|back|up|down|along|home|on|off|with|to|and)',
      '(?:take|put|keep|hold|open|shut|close|read|fetch|drop) (?:it|this|that|the|your|my|them|him|her|me)',
      'let (?:me|him|her|them|it) (?:go|be|alone)',
      'sit down|stand (?:up|back|still)|shut up|look at|listen to|stay (?:here|there|with|where)|be (?:quiet|still|careful|silent)',
      `(?:go|stop|wait|listen|speak|stay|hurry|run|stop it|stop that)${CLAUSE_END}`,
    ),
    plea: createOpeningPattern(
      'please(?! God)|pray|prithee',
      'I (?:beg|implore|beseech|entreat) (?:of )?(?:you|thee)',
    ),
    apology: createOpeningPattern(
      "(?:I am |I'm )?(?:so |very |really )?sorry(?! (?:for|to say))",
      'forgive me|I beg your pardon|I apologi[sz]e',
    ),
    thanks: createOpeningPattern('(?:I )?thank (?:you|thee)|thanks(?! to)'),
    assurance: createOpeningPattern(
      'I (?:promise|swear|vow|assure you|give you my word)|(?:believe|trust) me',
    ),
    desire: createOpeningPattern(
      "I (?:want(?! to say)|wish(?! you (?:joy|a|good|well))|need(?! (?:not|hardly))|long (?:to|for))|I(?:'d| would| should) like",
    ),
  },
  wordClasses: {
    love: createWordPattern(
      "(?<!my |, |'d |would )love[ds]?(?! to )|adored?|passion|kiss(?:ed)?",
    ),
    marriage: createWordPattern(
      'marry(?!,)|married|marriage|wedding|divorced?|husband|wife',
    ),
    death: createWordPattern(
      'death|dead|die[ds]?|kill(?:ed|s)?|murder(?:ed)?|funeral|poison(?:ed)?',
    ),
    money: createWordPattern(
      'money|debts?|income|inheritance|dowry|wages|salary|rent|mortgage|dollars|cash',
    ),
    secrecy: createWordPattern(
      'truth|secrets?|liar|deceived?|betray(?:ed)?|pretend(?:ed|ing)?',
    ),
    reputation: createWordPattern(
      '(?<!your |his |the )honou?r|reputation|scandal|disgrace|duty|respectable|dignity',
    ),
    feeling: createWordPattern(
      'frightened|terrified|scared|afraid(?= of)|angry|furious|ashamed|jealous|lonely',
      'happy|unhappy|miserable|sad|proud|bored|anxious|despair|grief|joy',
    ),
    harshWord: createWordPattern(
      'hate|loathe|despise|fool|idiot|stupid|coward|villain|monster|wretch|rogue|blockhead',
      'nonsense|absurd|ridiculous|disgusting|horrid|vulgar|heartless|wicked|cruel',
    ),
    obligation: createWordPattern(
      'must(?! (?:be|have|say|admit|confess|not be))|ought to(?! (?:be|have))|(?<=I |you |we )have to(?! (?:say|offer))|gotta',
    ),
    absolute: createWordPattern(
      'never(?! mind)|always|everything|everybody|everyone|nobody|for ?ever',
    ),
    hedge: createWordPattern(
      'perhaps|maybe|I suppose|I guess|I dare ?say|probably|somehow',
    ),
  },
  turn: /(?<=\p{L}.{20,}(?:[.!?;:,] |—|--))(?:but|and yet|yet|however,|nevertheless)(?= )/iu,
  clitic: /['’](?:s|ll|d|ve|re|m)$/i,
  functionWords: createWordSet(`
    about above after again against almost along already also although always among another anybody
    anyone anything around away back because been before being below between both came cannot come
    comes could course dear does doing done dost doth down each either else enough even ever every
    from give goes going gone gonna good hast hath have having here herself himself indeed into
    itself just know lady last least less like little look lord madam made make many mean might mine
    miss more most much must myself neither next okay once only other ought ours over perhaps quite
    rather really right said same says seem seems shall shalt should since some somebody someone something
    sort still such sure take tell than that thee their them themselves then there these they thine
    thing things think this those thou though thought through thus till told under until unto upon
    very want well went were what whatever when where whether which while whom whose will wilt with
    within without would yeah your yours yourself
  `),
  addressTerms: [
    'my dear',
    'my darling',
    'darling',
    'my love',
    'my friend',
    'my dear fellow',
    'my boy',
    'my child',
    'my lord',
    'my lady',
    'sir',
    'madam',
    'sweetheart',
    'honey',
    'mamma',
    'papa',
    'mother',
    'father',
    'mum',
    'mom',
    'dad',
  ],
  isEllipsisInterruption: false,
  voiceOverDirection: /\bV\.? ?O\b|voice[- ]?over/i,
  asideDirection:
    /(?:^|[,.;] )aside\b|\bto (?:(?:him|her)self|themselves|the audience)\b/i,
  pauseDirection:
    /\b(?:pause[sd]?|pausing|silence|hesitat\w+)\b|^(?:a )?beat\b/i,
  addressDirection:
    /(?:^[Tt]o|(?:,|ly|[Tt]urn(?:s|ing)|[Ww]hisper(?:s|ing)|[Cc]all(?:s|ing)) to) (.+)/u,
  technicalDirection:
    /^(?:cont(?:['’]d|inued|inuing)|more|[vo]\.? ?[osc]|to [^,]+|then)\.?$/i,
};
