import compact from 'lodash/compact';
import lowerFirst from 'lodash/lowerFirst';
import { formatDuration } from '../../constants/format';
import {
  PLAN_LIMITS,
  type PaywallReason,
  type PlanStatus,
} from '../../types/plans';
import { describeReset } from './planText';

const { free, pro } = PLAN_LIMITS;

export const BILLING_UNAVAILABLE_MESSAGE =
  "Buying Pro or minutes isn't available in this version of Cuelight.";

interface PaywallText {
  title: string;
  message: string;
}

export const PRO_BENEFITS = [
  `${pro.analysisCount} line analyses a month, on any script`,
  `${pro.voiceSeconds / 60} minutes of synthetic voice a month`,
  'Advice after every test, and guided sessions',
  '“Listen, then repeat”',
  'Start video calls, and tape with troupe voices',
];

const FREE_TEXTS: Record<Exclude<PaywallReason, 'voice-time'>, PaywallText> = {
  'analyses-used': {
    title: `You've used your ${free.analysisCount} free analyses`,
    message: `Your questions and notes stay with you. Pro gives you ${pro.analysisCount} new analyses every month.`,
  },
  'not-first-script': {
    title: 'Analyse any script with Pro',
    message: `The ${free.analysisCount} free analyses go with the first script you added, and this is a different one.`,
  },
  advice: {
    title: 'Advice comes with Pro',
    message:
      'After each test, see why a line slips and open a drill that fixes it.',
  },
  'guided-session': {
    title: 'Guided sessions come with Pro',
    message:
      'Cuelight leads you from a warm-up through the lines that need work today.',
  },
  'listen-repeat': {
    title: '“Listen, then repeat” comes with Pro',
    message:
      'Hear each of your lines, then say it back in the gap that follows.',
  },
  'start-call': {
    title: 'Starting a call comes with Pro',
    message:
      'Only the person who starts it needs Pro. Anyone in the troupe can join for free.',
  },
  'member-voices': {
    title: 'Troupe voices in tapes come with Pro',
    message:
      "Tape against a troupe member's recorded cues. Your own recordings stay free.",
  },
  upgrade: {
    title: 'Cuelight Pro',
    message: 'More help getting off book. Free stays free, with no time limit.',
  },
};

export function getPaywallText(
  reason: PaywallReason,
  plan: PlanStatus,
): PaywallText {
  const resetNote = describeReset(plan);
  const resetSentence =
    resetNote && `Your monthly allowance ${lowerFirst(resetNote)}`;
  if (reason === 'voice-time') {
    const { remainingSeconds } = plan.voice;
    return {
      title:
        remainingSeconds > 0
          ? 'Get more synthetic voice time'
          : 'Your synthetic voice time is used up',
      message: compact([
        remainingSeconds > 0 &&
          `You have ${formatDuration(remainingSeconds)} left.`,
        resetSentence,
        'Cues you have already heard, the neutral voice and recordings stay free.',
      ]).join(' '),
    };
  }
  if (!plan.isPro) {
    return FREE_TEXTS[reason];
  }
  if (reason === 'analyses-used') {
    return {
      title: `You've used this month's ${pro.analysisCount} analyses`,
      message: `${resetSentence} You can still reopen and answer every analysis you have run.`,
    };
  }
  return { title: 'You have Pro', message: 'This is part of your plan.' };
}
