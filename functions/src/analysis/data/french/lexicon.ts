import {
  CLAUSE_END,
  createOpeningPatternBuilder,
  createWordPattern,
  createWordSet,
} from '../patterns';
import type { Lexicon } from '../types';

const createOpeningPattern = createOpeningPatternBuilder(
  'oh|ô|ah|eh bien|hé bien|eh|hé|et|mais|alors|allons|bon|ma foi',
);

const OBJECT_PRONOUNS =
  "(?:(?:me|te|le|la|les|lui|leur|nous|vous|en|y) |[mtl]')*";

export const FRENCH_LEXICON: Lexicon = {
  speechActs: {
    evasion: createOpeningPattern(
      `(?:je (?:ne )?sais pas|je ne sais|je n'en sais rien|je l'ignore|aucune idée)${CLAUSE_END}`,
      `(?:rien|ce n'est rien|peut-être|c'est selon|on verra|nous verrons|n'importe)${CLAUSE_END}`,
      'peu importe|(?:ça|cela) dépend',
    ),
    denial: createOpeningPattern(
      `(?:non|non pas|jamais|nullement|point|(?:pas|point) du tout)${CLAUSE_END}`,
      `(?:certainement pas|absolument pas|bien sûr que non)${CLAUSE_END}`,
    ),
    agreement: createOpeningPattern(
      `(?:oui|soit|d'accord|bien sûr|volontiers|assurément|entendu|exactement|c'est vrai|il est vrai)${CLAUSE_END}`,
    ),
    objection: createOpeningPattern(
      'mais(?! (?:oui|si|bien sûr))|pourtant|au contraire|tout de même',
    ),
    refusal: createOpeningPattern(
      "je refuse|je (?:ne )?veux (?:pas|point|plus)(?! dire)|je n'en ferai rien",
      "(?:il n'en est )?pas question|hors de question|je (?:vous |t')interdis",
    ),
    command: createOpeningPattern(
      // "-iez" is the imperfect, the conditional or the subjunctive.
      '(?!assez|chez|nez|rendez-vous|avez|savez|voulez|pouvez)\\p{L}+(?<!i)ez',
      '\\p{L}+-(?:moi|toi)(?!-même)',
      `(?:ne |n')${OBJECT_PRONOUNS}(?:\\p{L}+(?<!i)ez(?!-vous)|dis|fais|va|sois|bouge|touche|pars|parle)`,
      'va(?!-t-)|viens|sors|attends|écoute|regarde|arrête|prends|dites|faites',
    ),
    plea: createOpeningPattern(
      "s'il (?:vous|te) pla[iî]t|de grâce|par pitié",
      "je (?:vous |te |t')(?:en )?(?:supplie|conjure)|je (?:vous|te) prie",
    ),
    apology: createOpeningPattern(
      'pardon|(?:pardonne|excuse)z?-moi|(?:je suis )?désolée?|je (?:vous|te) demande pardon',
    ),
    thanks: createOpeningPattern(
      'merci|je (?:vous|te) (?:remercie|rends grâces?)',
    ),
    assurance: createOpeningPattern(
      "je (?:vous |te |t')?(?:le |l')?(?:promets|jure|assure)|(?:crois|croyez)-moi",
    ),
    desire: createOpeningPattern(
      "je (?:veux(?! (?:dire|bien|croire))|voudrais|souhaite|désire)|j'aimerais(?! mieux)|j'ai (?:besoin|envie)",
    ),
  },
  wordClasses: {
    love: createWordPattern(
      "(?<!pour l')amour|amoureu(?:x|se)|(?<=t'|vous |m'|l')aime[sz]?|passion|tendresse",
    ),
    marriage: createWordPattern(
      'mariage|marier|épouser|époux|épouse|noces?|mari|hymen|hyménée|divorcer?',
    ),
    death: createWordPattern(
      'morte?s?|mourir|meur[st]|tuer|tuée?|meurtre|trépas|tombeau|enterrement|poison',
    ),
    money: createWordPattern(
      'argent|dettes?|dot|héritage|écus|pistoles|euros|salaire|loyer',
    ),
    secrecy: createWordPattern(
      '(?<!en |à la )vérité|secrets?|mensonges?|mentir|menteu(?:r|se)|trahir|trahison|feindre',
    ),
    reputation: createWordPattern(
      "honneur(?! de | d')|réputation|scandale|déshonneur|dignité|(?<=mon |ton |son |votre |le )devoir",
    ),
    feeling: createWordPattern(
      '(?<!de )peur|colère|honte|jalou(?:x|se|sie)|heureu(?:x|se)|triste(?:sse)?',
      'joie|chagrin|désespoir|inquiétude|angoisse|douleur',
    ),
    harshWord: createWordPattern(
      'hais|déteste|idiote?|imbécile|sot(?:te|tises?)?|traître(?:sse)?|coquine?|pendard|maraud',
      'scélérate?|monstre|ridicule|absurde|infâme|odieu(?:x|se)|insolente?|impertinente?',
    ),
    obligation: createWordPattern(
      '(?<!comme )il faut(?! (?:avouer|dire|croire))|il ne faut (?:pas|point)|je dois(?! (?:dire|avouer))',
    ),
    absolute: createWordPattern('jamais|toujours|tout le monde|absolument'),
    hedge: createWordPattern('peut-être|il me semble|je suppose|probablement'),
  },
  turn: /(?<=\p{L}.{20,}[.!?;:,…] )(?:mais|et pourtant|pourtant|cependant|toutefois|néanmoins)(?=[ ,])/iu,
  clitic: /^(?:[cdjlmnst]|\p{L}*qu)['’]/iu,
  functionWords: createWordSet(`
    ainsi aller allez allons alors après assez aucun aucune aura aurai aurais aurait aussi autant
    autre autres avais avait avant avec avez avoir avons beaucoup bien ceci cela celle celles celui
    cette ceux chaque chez chose choses combien comme comment contre dans depuis déjà devant dire dites dois
    doit donc dont elle elles encore enfin entre était étais étaient êtes être faire fais fait
    faites faut font jamais leur leurs lorsque madame mademoiselle mais même mêmes mieux moins
    monsieur notre nous parce pendant peut peux plus point pour pourquoi pouvez puis puisque quand
    quel quelle quelles quelque quelques quels quoi rien sais sait sans savez seigneur sera serai
    serais serait soit sommes sont sous suis tant toujours tous tout toute toutes très trop vais
    vers veut veux voici voilà voir vois votre vôtre voulez vous
  `),
  addressTerms: [
    'monsieur',
    'madame',
    'mademoiselle',
    'seigneur',
    'mon père',
    'ma mère',
    'mon fils',
    'ma fille',
    'mon frère',
    'ma sœur',
    'mon ami',
    'mon amie',
    'mon cher',
    'ma chère',
    'mon amour',
    'mon chéri',
    'ma chérie',
    'maman',
    'papa',
  ],
  isEllipsisInterruption: true,
  voiceOverDirection: /voix off/i,
  asideDirection: /à part(?!\p{L})|aparté|à (?:lui|elle|soi)-même|au public/iu,
  pauseDirection: /(?<!\p{L})(?:un temps|pause|silence|hésit\p{L}+)/iu,
  addressDirection: /(?:^|, |(?:bas|haut|adressant) )(?:à|aux?) (.+)/iu,
  technicalDirection: /^(?:suite|off|voix off|haut|(?:à|aux?) [^,]+)\.?$/iu,
};
