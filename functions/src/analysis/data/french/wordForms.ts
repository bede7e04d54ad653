import type { FeatureForms, WordFeature } from '../types';

export const FRENCH_WORD_FORMS: FeatureForms<WordFeature> = {
  evasion: {
    subtext:
      'À « {cue} », vous répondez « {sentence} », ce qui vous engage peu. En savez-vous plus que vous ne le dites ?',
    stakes:
      'À la question posée par {cueSpeaker}, vous répondez d’abord « {sentence} ». Que vous coûterait une réponse nette ?',
  },
  denial: {
    want: 'Vous commencez par un non : « {sentence} ». De quoi voulez-vous convaincre {partner} ?',
    stakes:
      'Après « {cue} », vous commencez par un non. Qu’arriverait-il si vous disiez oui ?',
  },
  agreement: {
    subtext:
      'En disant « {sentence} », vous semblez d’accord avec {partner}. Jusqu’à quel point l’êtes-vous ?',
    want: 'Vous accueillez « {cue} » par un oui. Qu’espérez-vous en retour ?',
  },
  objection: {
    obstacle:
      'À « {cue} », vous répliquez « {sentence} ». Qu’est-ce que vous ne pouvez pas laisser passer ?',
  },
  refusal: {
    stakes:
      'Vous posez une limite : « {sentence} ». Que protégez-vous, et à quel prix ?',
    obstacle:
      'Vous dites « {sentence} ». Qu’est-ce qui, chez {partner}, pourrait vous faire céder ?',
  },
  command: {
    want: 'Vous parlez à l’impératif : « {sentence} ». Si l’on vous écoute, qu’y gagnez-vous ?',
    obstacle:
      'Vous dites « {sentence} ». Quel pouvoir avez-vous sur {partner}, et où s’arrête-t-il ?',
    stakes:
      'Vous dites « {sentence} ». Que devenez-vous si l’on n’en tient aucun compte ?',
  },
  plea: {
    subtext:
      '« {sentence} » a la forme d’une demande. Est-ce une prière, une politesse ou un ordre ?',
    stakes:
      'Vous faites une demande : « {sentence} ». Que ferez-vous en cas de refus ?',
  },
  apology: {
    want: 'Vous dites « {sentence} ». Voulez-vous qu’on vous pardonne, ou seulement passer à la suite ?',
    subtext:
      'Vous dites « {sentence} ». Regrettez-vous vraiment quelque chose ?',
  },
  thanks: {
    subtext:
      'Vous dites « {sentence} ». Quelle est la part de la gratitude, et celle de la politesse ?',
  },
  assurance: {
    obstacle:
      'Vous insistez : « {sentence} ». Pourquoi risque-t-on de ne pas vous croire ?',
  },
  desire: {
    want: 'Vous le dites ouvertement : « {sentence} ». Est-ce votre vrai désir, ou celui que vous pouvez avouer ?',
  },
  love: {
    emotion:
      'Vous prononcez le mot « {word} ». Vous vient-il facilement, et quel visage l’accompagne ?',
    stakes:
      'Vous prononcez le mot « {word} » devant {partner}. À quoi cela vous expose-t-il ?',
  },
  marriage: {
    stakes:
      'Vous prononcez le mot « {word} ». Qu’avez-vous à gagner ou à perdre dans cette affaire ?',
    subtext:
      'Vous dites « {word} ». Que pensez-vous au fond de la vie conjugale, et qu’en laissez-vous paraître ?',
  },
  death: {
    stakes:
      'Vous employez le mot « {word} ». Faut-il le prendre à la lettre ? Que risquez-vous vraiment ?',
    emotion:
      'Que voyez-vous en disant « {word} » ? Vous y arrêtez-vous, ou passez-vous vite ?',
  },
  money: {
    stakes:
      'Vous dites « {word} ». Qu’est-ce que cela représente dans votre vie : la sécurité, la liberté, le pouvoir ?',
    subtext:
      'Vous dites « {word} ». Est-il facile d’aborder ce sujet avec {partner} ?',
  },
  secrecy: {
    subtext:
      'Vous employez le mot « {word} ». Et vous, jouez-vous franc jeu en ce moment ?',
    stakes:
      'Vous dites « {word} ». Que savez-vous qui ferait du mal si on l’apprenait ?',
  },
  reputation: {
    stakes:
      'Vous employez le mot « {word} ». De qui ne supporteriez-vous pas de perdre l’estime ?',
    obstacle:
      'Vous dites « {word} ». Que feriez-vous ici si personne ne devait vous juger ?',
  },
  feeling: {
    emotion:
      'Le mot « {word} » évoque un sentiment. Est-ce le vôtre à cet instant, ou en cache-t-il un autre ?',
  },
  harshWord: {
    emotion:
      '« {word} » est un mot dur. Vous échappe-t-il, ou le choisissez-vous avec plaisir ?',
    want: 'Il y avait plus doux que le mot « {word} ». Quel effet doit-il produire sur {partner} ?',
  },
  obligation: {
    stakes:
      'Vous dites « {word} », comme s’il n’y avait pas le choix. Qu’arriverait-il sinon ?',
    obstacle:
      'Vous dites « {word} ». Qui en a décidé ainsi, et qu’est-ce qui tire dans l’autre sens ?',
  },
  absolute: {
    subtext:
      'Vous dites « {word} ». Pesez-vous vos mots, ou dépassent-ils votre pensée ?',
    obstacle:
      'Essayez d’appuyer sur « {word} ». Contre quelle résistance parlez-vous alors ?',
  },
  hedge: {
    subtext:
      'Avec « {word} », vous gardez une marge. Doutez-vous, ou cachez-vous une certitude ?',
    obstacle:
      'Vous nuancez avec « {word} ». Qu’est-ce qui vous empêche de parler plus net ?',
  },
  turn: {
    want: 'La réplique tourne sur « {after} ». L’essentiel, pour vous, vient-il avant ou après ?',
    obstacle:
      'Vous changez de cap sur « {after} ». Qu’est-ce qui vous y oblige ?',
    emotion:
      'Il y a un virage sur « {after} ». Qu’est-ce qui change en vous à cet endroit ?',
  },
  vocative: {
    want: 'Vous dites « {word} » en vous adressant à l’autre. Est-ce pour vous rapprocher, ou pour marquer la distance ?',
    emotion:
      'Dites seulement « {word} ». Quelle histoire commune y entend-on ?',
  },
  repetition: {
    obstacle:
      'Vous répétez le mot « {word} ». Pourquoi une fois ne suffit-elle pas ?',
    emotion:
      'Vous dites {count} fois le mot « {word} ». En quoi la dernière diffère-t-elle de la première ?',
    subtext:
      'Vous revenez au mot « {word} ». A-t-il chaque fois le même sens ?',
  },
  echo: {
    subtext:
      'Vous reprenez le mot « {word} », employé par {cueSpeaker}. Est-ce pour l’approuver, le mettre en doute ou le renvoyer ?',
    momentBefore:
      'Le mot « {word} » vient d’être prononcé par {cueSpeaker}, et vous le reprenez. Quel effet vous a-t-il fait ?',
  },
};
