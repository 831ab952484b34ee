import type { Database } from '@nozbe/watermelondb';
import orderBy from 'lodash/orderBy';
import { v4 as createUuid } from 'uuid';

import { createRecording } from '@database/recordings';
import type { RecordSet, Session } from '@domain/records';
import {
  createLevelMeter,
  type Measurements,
} from '@services/audio/levelMeter';

import { mediaStore } from '../preview/services/audio/blobStore';
import {
  createWavFile,
  encodePcm,
  WAV_SAMPLE_RATE,
} from '../preview/services/audio/wav';

import { synthesizeMelody, type Tone } from './synthesizeMelody';

/** One tone for each of a reed's sessions, from the latest backwards. */
const TONES_BY_REED_LABEL: Partial<Record<string, Tone[]>> = {
  'Box A #4': [
    { brightness: 0.5, gain: 0.45, repeatCount: 2 },
    { brightness: 0.55, gain: 0.5, repeatCount: 1 },
    { brightness: 0.7, gain: 0.4, repeatCount: 3 },
  ],
  'Box A #2': [{ brightness: 0.95, gain: 0.85, repeatCount: 2 }],
};

const measureSamples = (samples: Float32Array): Measurements => {
  const meter = createLevelMeter();
  const bufferLength = WAV_SAMPLE_RATE / 10;
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    const buffer = samples.subarray(offset, offset + bufferLength);
    meter.addSamples(buffer, WAV_SAMPLE_RATE);
  }
  return meter.getMeasurements();
};

const addRecording = async (
  database: Database,
  session: Session,
  tone: Tone,
): Promise<void> => {
  const id = createUuid();
  const samples = synthesizeMelody(tone, WAV_SAMPLE_RATE);
  const file = createWavFile(encodePcm(samples));
  const measurements = measureSamples(samples);
  await createRecording(database, {
    ...measurements,
    id,
    sessionId: session.id,
    recordedAt: session.startedAt,
    durationSec: Math.round(measurements.durationSec),
    sizeBytes: file.size,
  });
  await mediaStore.writeBlob(id, file);
};

/** Gives a few sessions of the saved `journal` audio in the preview's storage. */
export const addDemoRecordings = async (
  database: Database,
  { reeds = [], sessions = [] }: RecordSet,
): Promise<void> => {
  const latestSessions = orderBy(sessions, 'startedAt', 'desc');
  for (const reed of reeds) {
    const tones = TONES_BY_REED_LABEL[reed.label] ?? [];
    const reedSessions = latestSessions.filter(
      ({ reedId }) => reedId === reed.id,
    );
    await Promise.all(
      tones.map((tone, index) =>
        addRecording(database, reedSessions[index], tone),
      ),
    );
  }
};
