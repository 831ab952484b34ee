import { once } from 'node:events';
import { env } from 'node:process';

import { Redis } from 'ioredis';

const ASYNQ_QUEUES_KEY = 'asynq:queues';

export const getRedisUrl = (): string => {
  return env.REDIS_URL || 'redis://127.0.0.1:6379';
};

/** Rejects on the first connection error, without reconnecting. */
export const connectToRedis = async (): Promise<Redis> => {
  const redis = new Redis(getRedisUrl(), { retryStrategy: () => null });
  await once(redis, 'ready');
  return redis;
};

/** Deletes the keys and job queues of the server with this `namespace`. */
export const deleteRedisNamespace = async (
  namespace: string,
): Promise<void> => {
  const redis = await connectToRedis();
  try {
    const keys = await redis.keys(`*${namespace}*`);
    const queues = await redis.smembers(ASYNQ_QUEUES_KEY);
    await Promise.all([
      ...keys.map(key => redis.del(key)),
      ...queues
        .filter(queue => queue.includes(namespace))
        .map(queue => redis.srem(ASYNQ_QUEUES_KEY, queue)),
    ]);
  } finally {
    redis.disconnect();
  }
};
