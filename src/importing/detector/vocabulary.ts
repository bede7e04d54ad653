/** Turns a whitespace-separated list into a regular expression's alternatives; `_` is a space. */
function createAlternatives(list: string): string {
  return `(?:${list.trim().split(/\s+/).join('|').replaceAll('_', ' ')})`;
}

function createWholePattern(list: string): RegExp {
  return new RegExp(`^${createAlternatives(list)} ?[.:]?$`, 'i');
}

function createPrefixPattern(list: string): RegExp {
  return new RegExp(`^${createAlternatives(list)}(?![a-zà-ÿа-я])`, 'i');
}

function createWordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

export const ACT_WORDS = createAlternatives(
  `act acte acto atto ato akt(?:en)? aufzug actus actul bedrijf jornada näytös perde
  dějství felvonás действие акт дія πρ[αά]ξη الفصل מערכה`,
);

/** A division between an act and its scenes, or in place of them. */
export const TABLEAU_WORDS = createAlternatives('bild tableau cuadro картина');

export const SCENE_WORDS = createAlternatives(
  `sc[eè]ne escena sc[oa]?ena scen(?:en)? cena szene auftritt ${TABLEAU_WORDS}
  to+neel kohtaus sahne jelenet явление сцена ява вихід σκην[ηή] المشهد תמונה`,
);

export const NUMBER_WORDS = createAlternatives(
  `\\d{1,3}(?:[.-][\\dIVX]{1,4})?(?:st|nd|rd|th|[a-z])? [ivxlіх]{1,7}
  one two three four five six seven eight nine ten eleven twelve [a-z]{3,5}teen(?:th)? twenty
  first second third fourth fifth sixth seventh eighth ninth tenth last
  premi[eè]re? seconde [a-z-]{3,12}i[eè]me derni[eè]re
  erste[rs]? [a-zöü]{3,14}te[rs]?
  (?:prim|primer|primeir|se[cg][ou]nd|tercer|terceir|terz|terti|[cq]uart|quint|se[sx]t|s[eé][pt]?tim|o[cti]tav|noven|non|(?:un|duo)?d[eé]cim(?:[oa][a-zé]{3,7})?|[uú]ltim|[uú]nic)(?:[oa]|us)
  eerste tweede derde vierde vijfde första andra tredje fjärde femte første anden fjerde
  pierwsz[ya] drug[ia] trzecia? czwart[ya] piąt[ya]
  (?:перв|перш|втор|друг|трет|четв|пят|шест|сед|сем|вос|девя|деся|один|двен|трин|четыр|двадц|последн)[а-яё]{1,10}`,
);

export const UNNUMBERED_HEADING_PATTERN = createWholePattern(
  `(?:the_)?prolog(?:ue)? (?:the_)?[eé]pilog(?:ue)? pr[oó]logo ep[ií]logo induction
  vorspiel nachspiel пролог эпилог cold_open(?:ing)? teaser tag`,
);

export const CAST_HEADING_PATTERN = createWholePattern(
  `(?:the_|list_of_)?(?:characters|persons|people|cast)(?:_(?:of|in)_[a-z_]{3,30}|_represented|_list)?
  dramatis_person(?:ae|æ) personnages acteurs personen personer(?:na)? personages personajes personas personaggi
  personagens osoby (?:действующие_)?лица дійові_(?:особи|люд[еи])`,
);

export const BACK_MATTER_PATTERN = createWholePattern(
  `(?:the_)?end(?:_of_(?:the_)?play)? finis fin ende конец (?:foot|end)?notes glossary
  appendix anmerkungen notas примечания комментарии transcriber.s_notes?`,
);

export const CURTAIN_PATTERN =
  /^\W?(?:(?:the|slow|quick|der|le) )?(?:curtain|rideau|vorhang|tel[oó]n|sipario|занавес)(?: falls| fällt| tombe)?\W{0,2}$/i;

/** Annotated editions print their notes after each scene. */
export const NOTES_HEADING_PATTERN = /^(?:foot)?notes(?::[\divx,. ]*|\.)?$/i;

export const CREDIT_PATTERN =
  /^(?:(?:written|screenplay|teleplay|a play) by\b|by$)/i;

/** Labels that look like a character's name but introduce no speech. */
export const NON_SPEAKER_PATTERN = createWholePattern(
  `(?:[sv]?f\\/?x|lx|sound|music|lights?|lighting)(?:_effects?|_(?:cue|q)_?#?\\d{0,3})?
  (?:[sv]?fx|lx)_?\\d{1,3} grams atmos (?:stage_)?directions? setting set time
  place location at_rise character scene szene (?:foot)?notes? n\\.?b title subtitle super caption chyron insert
  (?:the_)?end (?:the_)?curtain(?:_falls|_rises)? foreword preface
  blackout intermission interval omitted later continuous beat pause
  silence song duet air finale exit exeunt enter author by written_by contact copyright
  rideau vorhang tel[oó]n sipario занавес пауза молчание fin finis ende конец`,
);

/** Cues and directions that are also names, or abbreviations as "Beat." is of Beatrice. */
export const HOMONYM_NAME_PATTERN = createPrefixPattern(
  'author beat fin light music set silence song super time',
);

/** A numbered song title, or a radio script's spot effect. */
export const PRODUCTION_CUE_PATTERN =
  /^(?:#|N[Oo]\.|Song|SONG) ?#?\d{1,2}[A-Za-z]?[\s.:–—-]+(?:["“][^"”]*[^.!?"”]["”]|[^\p{Ll}]*\p{Lu})(?: \(.*\))?$|^(?:\d+\.\s)?SPOT:[^\p{Ll}!?]+$/u;

export const TRANSITION_PATTERN = createPrefixPattern(
  `fade_(?:in|out|to|up) (?:[a-z]+_)?(?:cut|dissolve|wipe)_to back_to intercut montage
  flash_?back series_of close_(?:on|up) close-?up (?:new_|reverse_|wide_)?angle
  end_(?:of|act|teaser|cold|flashback|montage|credits) (?:moments?|minutes|hours|days)_later title_(?:card|over)
  fin_(?:del?|du) ende_des`,
);

/** Shot headings, which have the form of a cue. Lyrics can start in the same way. */
export const SHOT_PATTERN = createPrefixPattern(
  `(?:at|in|on|from|through|under|behind|inside|outside|[a-z]{2,}ing)_(?:the|back)
  (?:various|quick|wide|long|medium|close|tracking|establishing|aerial)_shots?`,
);

export const DIRECTION_START_PATTERN = createPrefixPattern(
  `(?:re-?)?enter exit exeunt manet manent flourish alarums? curtain blackout
  pause beat lights_(?:up|down|fade|out|rise|dim) rideau vorhang verwandlung tel[oó]n
  входит входят уходит уходят выходят стучат пауза молчание занавес те_же`,
);

/** Abbreviations whose full stop does not end a name. */
export const HONORIFIC_PATTERN = new RegExp(
  `(?:^| )${createAlternatives(
    'mrs? ms dr st mme mlle sra? srta fr frl hr prof rev sgt lt det v г \\d+',
  )}$`,
  'i',
);

/** "Mrs. H" is the same in capitals and in title case. */
export const INITIALLED_NAME_PATTERN =
  /^(?:Mrs?|Ms|Dr|Mme|Mlle)\.? (?:[OD]['’]|Ma?c|De ?)?\p{Lu}$/u;

export const CONJUNCTION_PATTERN =
  /\s*[,&/+]\s*(?:and )?| (?:and|et|und|y|e|и|і|й|та|en|och|og) /i;

/** Words that make a phrase a sentence, not a name. */
export const SENTENCE_WORD_PATTERN = new RegExp(
  `(?:^| )${createAlternatives(
    `i['’]\\w+ you your we my me it is are was not that this what don['’]t ich ist nicht je vous`,
  )}(?: |$)`,
  'i',
);

export const INTERJECTION_PATTERN = createWholePattern(
  `yes no oh ah well ok okay right good sure so now please thanks sorry hello hi hey
  look listen wait fine never nothing maybe oui non ja nein gut s[ií] да нет ну`,
);

export const JOINT_SPEAKER_PATTERN = createWholePattern(
  'all both omnes everyone chorus ensemble company tous toutes alle beide tod[oa]s tutti все оба обе',
);

/** Unnamed parts: "First guest", "Guard 2", "A voice" or "One of the merchants". */
export const MINOR_ROLE_PATTERN = new RegExp(
  `\\d|voice|voix|voz|stimme|голос|^${createAlternatives(
    `first second third fourth premi[eè]re? deuxième troisième (?:eine?_)?(?:erste|zweite|dritte)r?
    (?:перв|втор|трет|четв[её]рт)(?:ый|ой|ий|ая|ья) од(?:ин|на)_из`,
  )}(?: \\S+)?$`,
  'i',
);

/** Words typical of stage directions. */
export const DIRECTION_WORDS = createWordSet(
  `enters exits exit exeunt aside pause beat sits stands rises turns looks nods smiles
  laughs laughing sighs shrugs walks crosses picks stares whispers quietly softly offstage
  reads sings dies kneels sleeps enter fight kills stabs trumpet trumpets
  draws faints swoons kisses embraces knock knocks knocking
  frappe assied embrasse klopft küsst küßt umarmt стук бьются дерутся закрывает
  открывает отворяет отворяется показывается вынимает снимает проходит
  надевает отдает бросает поднимает показывает вздыхает хохочет засыпает
  vorige vorigen précédents mêmes dichos
  sort sortent entrent tritt treten beiseite vase vanse aparte entran
  входит входят уходит уходят слышно слышен слышится сценой садится пауза
 идет идут выходит играет пьет берет стучат кивает падает подает бросается встает целует поет читает плачет смеется умирает
  пьют встают садятся смеются поют молча обнимает кланяется уводит уводят уносят
  вбегает убегает подходит отходит появляется скрывается задумывается`,
);

/** Places and times of day, with which a scene's title often ends. */
export const SETTING_WORDS = createWordSet(
  `room kitchen bedroom bathroom hall hallway corridor attic cellar basement study library
  house home flat apartment cottage castle palace tower garden yard courtyard porch roof rooftop
  office school classroom playground hospital ward church chapel prison cell court courtroom
  shop store market bar pub inn tavern cafe café diner restaurant hotel lobby theatre studio
  street road alley square bridge park station platform airport car train bus ship deck harbour
  forest wood woods field farm barn camp cave beach shore river lake island graveyard cemetery
  day night morning afternoon evening dawn dusk midnight later continuous
  cuisine chambre salon jardin rue gare forêt nuit matin soir küche zimmer garten straße wald
  nacht abend cocina sala casa calle jardín bosque noche кухня комната сад улица лес ночь утро`,
);

/** First- and second-person words, which directions do not use. */
export const PERSONAL_WORDS_BY_LANGUAGE = new Map(
  Object.entries({
    en: 'i me my mine myself you your yours yourself thou thee thy our sir yes oh',
    de: 'ich mich mir mein meine meinen du dich dir dein deine wir uns euch ja nein',
    fr: 'je j me moi mon ma mes tu te toi vous votre vos nous oui',
    es: 'yo me mi mí mis tú te ti tu usted vos os nos sí',
    it: 'io mi mio mia tu ti tuo tua voi noi',
    pt: 'eu me meu minha tu te você nós',
    nl: 'ik mij mijn jij je u uw wij ons',
    ru: 'я меня мне мой моя ты тебя тебе мы нас нам вы вас вам вот ну да бы',
  }).map(([language, list]) => [language, createWordSet(list)]),
);

export const ACRONYMS = createWordSet(
  `FBI CIA NSA DEA NYPD LAPD SWAT NASA EMT CEO CFO VIP TV DJ MC PA PC DI DS DCI WPC GP
  ER ICU AI POV NYC USA UK BBC CNN GPS HQ SUV MI5 MI6 KGB`,
);

export const LOWER_CASE_WORDS = createWordSet(
  'a an and at in of on the to with de del der des di du et la le und van von y и',
);
