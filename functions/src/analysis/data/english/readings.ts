export const ENGLISH_READINGS = {
  accuse: {
    action: 'I accuse you',
    hint: 'You know already. Watch for the flinch.',
  },
  challenge: {
    action: 'I challenge you',
    hint: 'Hold the look and dare a reply.',
  },
  command: {
    action: 'I command you',
    hint: 'Stay still, and expect to be obeyed.',
  },
  corner: { action: 'I corner you', hint: 'Close each way out, then wait.' },
  correct: {
    action: 'I set you straight',
    hint: 'Be exact. Lean on the word that matters.',
  },
  deflate: {
    action: 'I deflate you',
    hint: 'One small pin, placed with care.',
  },
  defy: { action: 'I defy you', hint: 'Plant your feet and take what comes.' },
  lecture: {
    action: 'I lecture you',
    hint: 'Point by point, checking that each goes in.',
  },
  overwhelm: {
    action: 'I overwhelm you',
    hint: 'Build, and leave no gap for an answer.',
  },
  press: { action: 'I press you', hint: 'There is no time. It has to be now.' },
  provoke: {
    action: 'I provoke you',
    hint: 'Find the sore spot and touch it.',
  },
  punish: {
    action: 'I punish you',
    hint: 'Take your time, and see that it hurts.',
  },
  shame: {
    action: 'I shame you',
    hint: 'Go quiet, and let conscience do the work.',
  },
  silence: {
    action: 'I silence you',
    hint: 'Come in on top and keep the floor.',
  },
  warn: {
    action: 'I warn you',
    hint: 'Low and level. You will say it only once.',
  },
  charm: {
    action: 'I charm you',
    hint: 'Offer it like a gift, and play for a smile.',
  },
  cherish: {
    action: 'I cherish you',
    hint: 'Drop your guard and mean every word.',
  },
  coax: {
    action: 'I coax you',
    hint: 'Make the next step look small and easy.',
  },
  confide: {
    action: 'I confide in you',
    hint: 'Come close. Nobody else gets to hear this.',
  },
  disarm: {
    action: 'I disarm you',
    hint: 'Open your hands. Leave nothing to fight.',
  },
  drawOut: {
    action: 'I draw you out',
    hint: 'Be curious, and leave room for the answer.',
  },
  encourage: {
    action: 'I encourage you',
    hint: 'Lean in, and hand the scene back.',
  },
  implore: {
    action: 'I implore you',
    hint: 'Give up your pride. There is no one else.',
  },
  reassure: {
    action: 'I reassure you',
    hint: 'Be the steadiest thing in the room.',
  },
  recruit: {
    action: 'I win you over',
    hint: 'Speak as if you were on the same side.',
  },
  soothe: {
    action: 'I soothe you',
    hint: 'Slow down until you breathe together.',
  },
  spare: { action: 'I spare you', hint: 'You could say worse. Choose not to.' },
  tease: {
    action: 'I tease you',
    hint: 'Keep a straight face and enjoy the game.',
  },
  deflect: {
    action: 'I deflect you',
    hint: 'Keep it light, as if there were nothing to find.',
  },
  dismiss: {
    action: 'I brush you off',
    hint: 'Throw it away. You have better things to do.',
  },
  distance: {
    action: 'I keep you at a distance',
    hint: 'Perfect manners, and no way in.',
  },
  distract: {
    action: 'I distract you',
    hint: 'Keep the attention away from what matters.',
  },
  humor: {
    action: 'I humour you',
    hint: 'Give the words, and keep your opinion.',
  },
  shutOut: { action: 'I shut you out', hint: 'Close the subject like a door.' },
  stall: {
    action: 'I stall you',
    hint: 'Buy time. Think hard behind the words.',
  },
  test: {
    action: 'I sound you out',
    hint: 'Give nothing away, and study the reaction.',
  },
  spurSelf: {
    action: 'I spur myself on',
    hint: 'Use the words to get yourself moving.',
  },
  steadySelf: {
    action: 'I steady myself',
    hint: 'Get your mask back on before anyone sees.',
  },
};
