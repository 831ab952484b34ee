import { connectToDevelopmentServer } from '../goServer/developmentServer';
import { exitWithError } from '../utils/exitWithError';

import { TEST_LOGINS } from './samples';
import { seedCommunity } from './seedCommunity';

const seedDevelopmentServer = async (): Promise<void> => {
  const createdCount = await seedCommunity(await connectToDevelopmentServer());
  console.log(`Sample threads added: ${createdCount}`);
  console.log(
    `Test logins: ${TEST_LOGINS.map(({ email }) => email).join(', ')}`,
  );
};

seedDevelopmentServer().catch(exitWithError);
