import { buildExecutable } from '../../dev/goServer/executable';
import { checkGo } from '../../dev/goServer/prerequisites';

import { buildPreview } from './preview';

export default async function buildServerAndPreview() {
  await checkGo();
  await Promise.all([buildExecutable(), buildPreview()]);
}
