import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { Icon } from '@components/Icon';
import { Typography } from '@components/Typography';
import { useAnnounce } from '@hooks/useAnnounce';

type FieldErrorProps = { message?: string | null };

/** Shows and announces `message`, or renders nothing without one. */
export const FieldError = ({
  message,
}: FieldErrorProps): ReactElement | null => {
  useAnnounce(message);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.error}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="danger" size={16} />
      </View>
      <Typography
        role="alert"
        variant="caption"
        color="danger"
        style={styles.message}
      >
        {message}
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 1 },
  message: { flexShrink: 1 },
});
