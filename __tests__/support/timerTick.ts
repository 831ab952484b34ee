import type { Database } from '@nozbe/watermelondb';
import { screen } from '@testing-library/react-native';

import * as typography from '@components/Typography';
import { formatTimer } from '@utils/formatDuration';

/**
 * Call it before rendering. All text is a `Typography`, so a render of any
 * component around the timer adds to `renderedTexts`.
 */
export const createTickRecorder = () => {
  const renderText = jest.spyOn(typography, 'Typography');

  /** Advances the clock by a second, and waits until `elapsedSec` is shown. */
  return async (database: Database, elapsedSec: number) => {
    const writeBatch = jest.spyOn(database.adapter, 'batch').mockClear();
    renderText.mockClear();

    const nextSecond = Date.now() + 1000;
    jest.spyOn(Date, 'now').mockReturnValue(nextSecond);
    await screen.findByText(formatTimer(elapsedSec));

    return {
      renderedTexts: renderText.mock.calls.map(([props]) => props.children),
      writeCount: writeBatch.mock.calls.length,
    };
  };
};
