import type { FeatureForms, StructureFeature } from '../types';

// Nothing agrees with a name or with the actor. A name is never a subject, and
// never follows "à", "de" or "que", which would contract or elide.
export const FRENCH_STRUCTURE_FORMS: FeatureForms<StructureFeature> = {
  aside: {
    want: '« {opening} » ne s’adresse pas aux autres. À qui le dites-vous, et qu’attendez-vous de cette écoute ?',
    stakes:
      'Vous dites « {opening} » à l’insu des autres. Que se passerait-il si l’on vous entendait ?',
  },
  voiceOver: {
    want: 'Vous dites « {opening} » en voix off. Imaginez une seule personne à l’écoute : que doit-elle comprendre ?',
    momentBefore:
      'On entend « {opening} » en voix off. D’où parlez-vous, et que savez-vous déjà ?',
  },
  soliloquy: {
    want: 'Personne d’autre ne parle ici. À qui dites-vous « {opening} » : à vous-même, au public, à quelqu’un qui se tait ?',
    obstacle:
      '« {ending} » reste sans réponse. Contre quoi luttez-vous : ce silence, ou une part de vous-même ?',
  },
  mirror: {
    want: 'À « {cue} », vous renvoyez « {opening} ». Cherchez-vous à suivre {cueSpeaker}, ou à prendre le dessus ?',
    subtext:
      'Votre « {opening} » fait écho à « {cue} ». Que veulent dire les mêmes mots dans votre bouche ?',
  },
  counterQuestion: {
    want: 'À la question posée par {cueSpeaker}, « {cue} », vous répondez par une autre. Cherchez-vous une réponse, ou du temps ?',
    subtext:
      'À « {cue} », vous opposez une autre question : « {opening} ». Que trahirait une réponse franche ?',
  },
  shortAnswer: {
    want: 'À la question posée par {cueSpeaker}, « {cue} », vous répondez seulement « {opening} ». Voulez-vous qu’on en reste là, ou qu’on insiste ?',
    subtext:
      'À « {cue} », vous répondez seulement « {opening} ». Quelle serait la réponse longue ?',
  },
  longAnswer: {
    want: 'La question posée par {cueSpeaker}, « {cue} », déclenche toute une tirade. Que cherchez-vous qu’une réponse brève n’obtiendrait pas ?',
    obstacle:
      'Il vous faut toute une tirade après « {cue} ». Que voyez-vous chez {cueSpeaker} qui vous oblige à continuer ?',
  },
  answer: {
    want: 'Vous répondez à la question posée par {cueSpeaker} : « {cue} ». Que voulez-vous régler, ou déclencher ?',
    subtext:
      'Derrière « {cue} », que vous demande-t-on vraiment ? Est-ce à cela que vous répondez ?',
    momentBefore:
      'Attendiez-vous la question « {cue} », ou trouvez-vous « {opening} » sur le moment ?',
  },
  shortAfterLong: {
    subtext:
      'Après avoir longuement écouté {cueSpeaker}, vous dites seulement « {opening} ». Où passe tout le reste ?',
    momentBefore:
      'Vous écoutez longuement {cueSpeaker} avant de dire « {opening} ». Sur quel mot l’envie de parler vous vient-elle, et pourquoi attendre ?',
  },
  interruption: {
    stakes:
      'La phrase commencée par {cueSpeaker} reste en suspens : « {cue} ». Qu’est-ce qui changerait pour vous si elle allait à son terme ?',
    momentBefore:
      '« {cue} » reste en suspens. Coupez-vous la parole, ou comblez-vous un silence ? Quel mot vous fait partir ?',
  },
  unfinished: {
    subtext:
      'Votre réplique s’interrompt sur « {ending} ». Finissez la phrase pour vous : qu’alliez-vous dire ?',
    obstacle:
      'Vous n’allez pas plus loin que « {ending} ». Qu’est-ce qui vous arrête : quelqu’un, ou la pensée elle-même ?',
  },
  // A final ellipsis is read as `unfinished` in French.
  trailingOff: {},
  pause: {
    subtext:
      'Le texte marque un temps avant « {after} ». Que manquez-vous de dire à la place ?',
    obstacle:
      '« {after} » ne vient pas tout de suite. Que devez-vous surmonter dans ce silence ?',
  },
  openingDirection: {
    emotion:
      'La didascalie indique « {direction} ». Que doit-il se passer en vous pour que cela sonne juste ?',
    subtext:
      'Avant « {opening} », le texte indique « {direction} ». Cela raconte-t-il la même chose que les mots ?',
  },
  innerDirection: {
    emotion:
      'La didascalie « {direction} » tombe juste avant « {after} ». Qu’est-ce qui bascule en vous à cet endroit ?',
    want: 'Après « {before} » vient la didascalie « {direction} ». Poursuivez-vous le même but quand vous reprenez ?',
  },
  closingDirection: {
    obstacle:
      'Après vos derniers mots, le texte ajoute « {direction} ». Cela vous rapproche-t-il de votre but, ou vous en éloigne-t-il ?',
    emotion:
      '« {before} » mène à la didascalie « {direction} ». Que vous reste-t-il à cet instant ?',
  },
  precedingAction: {
    momentBefore:
      'Juste avant votre réplique, le texte indique « {direction} ». Comment cela vous amène-t-il à dire « {opening} » ?',
  },
  questionSeries: {
    want: 'Vous posez {count} questions, dont la dernière est « {sentence} ». Laquelle exige vraiment une réponse ?',
    emotion:
      'Vous posez {count} questions, jusqu’à « {sentence} ». Qu’est-ce qui monte en vous de l’une à l’autre ?',
  },
  question: {
    want: 'Vous demandez « {sentence} ». Quelle réponse espérez-vous, et qu’en feriez-vous ?',
    stakes:
      'Vous demandez « {sentence} ». Quelle serait la pire réponse possible ?',
    subtext:
      'Connaissez-vous déjà la réponse à « {sentence} » ? Si oui, pourquoi poser la question ?',
  },
  exclamation: {
    emotion:
      'Vous vous exclamez : « {sentence} ». Qu’est-ce qui perce là, et que deviendrait la phrase à voix basse ?',
  },
  longSpeech: {
    obstacle:
      'Vous commencez par « {opening} » et finissez par « {ending} ». Où votre première tactique échoue-t-elle ?',
    emotion:
      'Entre « {opening} » et « {ending} », qu’est-ce qui change dans ce que vous ressentez ?',
  },
  sceneOpening: {
    momentBefore:
      'Vous ouvrez la scène avec « {opening} ». Que venez-vous de vivre, et qu’en reste-t-il dans votre voix ?',
  },
  sceneEnding: {
    stakes:
      'Vous avez le dernier mot de la scène : « {ending} ». Qu’avez-vous gagné ou perdu depuis son début ?',
  },
};
