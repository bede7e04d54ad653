import type { Phrasebook } from '../types';

export const FRENCH_READINGS: Phrasebook['readings'] = {
  accuse: {
    action: 'Je t’accuse',
    hint: 'Vous savez déjà. Guettez le moindre trouble.',
  },
  challenge: {
    action: 'Je te défie',
    hint: 'Soutenez le regard et attendez la riposte.',
  },
  command: {
    action: 'Je te commande',
    hint: 'Ne bougez pas. On va vous obéir.',
  },
  corner: {
    action: 'Je te coince',
    hint: 'Fermez chaque issue, puis attendez.',
  },
  correct: {
    action: 'Je te reprends',
    hint: 'Visez juste. Appuyez sur le mot qui compte.',
  },
  deflate: {
    action: 'Je te remets à ta place',
    hint: 'Un seul coup d’épingle, bien placé.',
  },
  defy: { action: 'Je te tiens tête', hint: 'Ancrez-vous, quoi qu’il arrive.' },
  lecture: {
    action: 'Je te fais la leçon',
    hint: 'Point par point, en vérifiant que ça rentre.',
  },
  overwhelm: {
    action: 'Je te submerge',
    hint: 'Montez, sans laisser de place à la réponse.',
  },
  press: { action: 'Je te presse', hint: 'Le temps manque. C’est maintenant.' },
  provoke: {
    action: 'Je te provoque',
    hint: 'Trouvez le point sensible et touchez-le.',
  },
  punish: {
    action: 'Je te punis',
    hint: 'Prenez votre temps, et que cela fasse mal.',
  },
  shame: {
    action: 'Je te fais honte',
    hint: 'Baissez la voix, laissez agir le remords.',
  },
  silence: {
    action: 'Je te fais taire',
    hint: 'Prenez la parole et gardez-la.',
  },
  warn: {
    action: 'Je te mets en garde',
    hint: 'À voix basse. Vous ne le direz qu’une fois.',
  },
  charm: {
    action: 'Je te charme',
    hint: 'Offrez la phrase et cherchez le sourire.',
  },
  cherish: {
    action: 'Je te chéris',
    hint: 'Baissez la garde et pensez chaque mot.',
  },
  coax: {
    action: 'Je t’amadoue',
    hint: 'Faites paraître le prochain pas tout petit.',
  },
  confide: {
    action: 'Je me confie à toi',
    hint: 'Approchez. Personne d’autre ne doit entendre.',
  },
  disarm: {
    action: 'Je te désarme',
    hint: 'Ouvrez les mains. N’offrez aucune prise.',
  },
  drawOut: {
    action: 'Je te fais parler',
    hint: 'Intéressez-vous, laissez venir la réponse.',
  },
  encourage: {
    action: 'Je t’encourage',
    hint: 'Avancez, et rendez la parole.',
  },
  implore: {
    action: 'Je t’implore',
    hint: 'Oubliez votre fierté. C’est le dernier recours.',
  },
  reassure: {
    action: 'Je te rassure',
    hint: 'Soyez le point fixe de la scène.',
  },
  recruit: {
    action: 'Je te rallie à ma cause',
    hint: 'Parlez comme si vous étiez du même camp.',
  },
  soothe: {
    action: 'Je t’apaise',
    hint: 'Ralentissez jusqu’à respirer ensemble.',
  },
  spare: {
    action: 'Je te ménage',
    hint: 'Vous pourriez dire pire. Retenez-vous.',
  },
  tease: {
    action: 'Je te taquine',
    hint: 'Gardez votre sérieux et savourez le jeu.',
  },
  deflect: {
    action: 'Je t’esquive',
    hint: 'Avec légèreté, comme s’il n’y avait rien à voir.',
  },
  dismiss: {
    action: 'Je t’expédie',
    hint: 'Jetez la phrase. Vous avez mieux à faire.',
  },
  distance: {
    action: 'Je te tiens à distance',
    hint: 'Une politesse parfaite, sans ouverture.',
  },
  distract: {
    action: 'Je t’égare',
    hint: 'Détournez l’attention de ce qui compte.',
  },
  humor: {
    action: 'Je te donne le change',
    hint: 'Accordez les mots, gardez votre avis.',
  },
  shutOut: {
    action: 'Je te repousse',
    hint: 'Fermez le sujet comme une porte.',
  },
  stall: {
    action: 'Je te fais attendre',
    hint: 'Gagnez du temps. Réfléchissez sous les mots.',
  },
  test: {
    action: 'Je te sonde',
    hint: 'Ne livrez rien, observez la réaction.',
  },
  spurSelf: {
    action: 'Je me donne du courage',
    hint: 'Servez-vous des mots pour passer à l’acte.',
  },
  steadySelf: {
    action: 'Je me ressaisis',
    hint: 'Remettez le masque avant qu’on vous voie.',
  },
};
