import type { ReactElement } from 'react';

import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListGroup } from '@components/ListGroup';
import { ListRow } from '@components/ListRow';

export const CommunityRules = (): ReactElement => (
  <ListGroup>
    <ListRow
      icon={Heart}
      title="Be kind"
      subtitle="No abuse, harassment or explicit content."
    />
    <ListRow
      icon={Music}
      title="Keep to reeds and playing"
      subtitle="No spam, adverts or selling."
    />
    <ListRow
      icon={Lock}
      title="Respect privacy"
      subtitle="Posts are public. Leave out personal details."
    />
    <ListRow
      icon={ShieldCheck}
      title="Report what’s wrong"
      subtitle="Moderators hide posts that break these rules."
    />
  </ListGroup>
);
