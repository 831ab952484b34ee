import moment from 'moment';

import { parseDateTime, type DateOrder } from '@domain/csv/cells/parseDate';
import { parseDuration, type ClockUnit } from '@domain/csv/cells/parseDuration';
import type {
  ImportAnswers,
  ImportQuestion,
} from '@domain/csv/import/resolveFormats';
import { INSTRUMENT_LABELS } from '@domain/labels';
import { INSTRUMENT_TYPES } from '@domain/records';
import { formatExactDuration } from '@utils/formatDuration';
import { formatList } from '@utils/formatList';
import { formatInteger } from '@utils/formatNumber';

const MAX_NAMED_REEDS = 3;

type Choice = { title: string; subtitle?: string; answer: ImportAnswers };

type QuestionText = { title: string; message: string; choices: Choice[] };

const describeDateQuestion = (example: string): QuestionText => {
  const toChoice = (dateOrder: DateOrder, title: string): Choice => {
    const date = parseDateTime(example, dateOrder);
    const subtitle = date ? moment(date.localDate).format('D MMMM YYYY') : '';
    return { title, subtitle, answer: { dateOrder } };
  };
  return {
    title: `Which date is ${example}?`,
    message:
      'The dates in this sheet can be read two ways. Your answer applies to all of them.',
    choices: [
      toChoice('dayFirst', 'Day first'),
      toChoice('monthFirst', 'Month first'),
    ],
  };
};

const describeDurationQuestion = (example: string): QuestionText => {
  const toChoice = (clockUnit: ClockUnit, title: string): Choice => ({
    title,
    subtitle: formatExactDuration(
      parseDuration(example, { header: '', clockUnit }) ?? 0,
    ),
    answer: { clockUnit },
  });
  return {
    title: `How long is ${example}?`,
    message:
      'The playing times in this sheet can be read two ways. Your answer applies to all of them.',
    choices: [
      toChoice('hours', 'Hours and minutes'),
      toChoice('minutes', 'Minutes and seconds'),
    ],
  };
};

const describeInstrumentQuestion = (reedLabels: string[]): QuestionText => {
  const names = reedLabels.slice(0, MAX_NAMED_REEDS).map(label => `“${label}”`);
  const otherCount = reedLabels.length - names.length;
  const items =
    otherCount > 0 ? [...names, `${formatInteger(otherCount)} more`] : names;
  return {
    title: 'Which instrument?',
    message: `The sheet doesn’t say what you play ${formatList(items)} on. You can change any reed later.`,
    choices: INSTRUMENT_TYPES.map(instrument => ({
      title: INSTRUMENT_LABELS[instrument],
      answer: { instrument },
    })),
  };
};

export const describeQuestion = (question: ImportQuestion): QuestionText => {
  switch (question.topic) {
    case 'dateOrder':
      return describeDateQuestion(question.example);
    case 'clockUnit':
      return describeDurationQuestion(question.example);
    case 'instrument':
      return describeInstrumentQuestion(question.reedLabels);
  }
};
