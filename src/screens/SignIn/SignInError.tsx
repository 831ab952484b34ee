import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import moment from 'moment';

import { ApiError } from '@api/errors';
import { FieldError } from '@components/FieldError';
import { Typography } from '@components/Typography';

const MIN_DISPLAYED_WAIT_SEC = 60;

const describeCause = (error: unknown): string => {
  if (!(error instanceof ApiError)) {
    return 'This phone couldn’t save your sign-in.';
  }
  switch (error.code) {
    case 'invalid_code':
      return 'That code is wrong or has expired.';
    case 'invalid_request':
      return 'Check your email address.';
    case 'rate_limited': {
      const waitSec = Math.max(
        error.retryAfterSec ?? 0,
        MIN_DISPLAYED_WAIT_SEC,
      );
      return `Too many codes were requested. You can ask again in ${moment.duration(waitSec, 'seconds').humanize()}.`;
    }
    case 'network_error':
    case 'timeout':
      return 'Check your internet connection.';
    default:
      return 'Reedwell isn’t available right now.';
  }
};

type SignInErrorProps = { error: unknown };

export const SignInError = ({
  error,
}: SignInErrorProps): ReactElement | null =>
  error ? (
    <View>
      <FieldError message="Sign-in failed, try again." />
      <Typography variant="caption" color="textSecondary" style={styles.cause}>
        {describeCause(error)}
      </Typography>
    </View>
  ) : null;

const styles = StyleSheet.create({
  // Aligned with the text of `FieldError`.
  cause: { marginLeft: 22, marginTop: 2 },
});
