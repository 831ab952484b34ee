import type { ReactElement } from 'react';
import { StatusBar, StyleSheet, View, useWindowDimensions } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useDispatch } from 'react-redux';

import { createTheme } from '@/theme/theme';
import { ThemeContext } from '@/theme/ThemeProvider';
import type { RootScreenProps } from '@/types/navigation';
import { Button } from '@components/Button';
import { ReedTrioIllustration } from '@components/ReedTrioIllustration';
import { Screen } from '@components/Screen';
import { Typography } from '@components/Typography';
import { preferencesChanged } from '@store/preferencesSlice';

/** Welcome shows the brand, so it is dark in either theme. */
const BRAND_THEME = createTheme('dark', 'cane');

const ILLUSTRATION_HEIGHT_RATIO = 0.3;
const ILLUSTRATION_WIDTH_RATIO = 0.64;

export const WelcomeScreen = ({
  navigation,
}: RootScreenProps<'Welcome'>): ReactElement => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();

  return (
    <ThemeContext value={BRAND_THEME}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Screen
        footer={
          <>
            <Typography
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.caption}
            >
              Sign in to back up your journal. Free,&nbsp;with&nbsp;no&nbsp;ads.
            </Typography>
            <Button
              icon={Mail}
              label="Sign in with email"
              onPress={() => navigation.navigate('SignInEmail')}
            />
            <Button
              variant="text"
              label="Continue without an account"
              onPress={() =>
                dispatch(preferencesChanged({ hasCompletedWelcome: true }))
              }
            />
          </>
        }
      >
        <View style={styles.content}>
          <ReedTrioIllustration
            height={Math.min(
              height * ILLUSTRATION_HEIGHT_RATIO,
              width * ILLUSTRATION_WIDTH_RATIO,
            )}
          />
          <Typography
            role="heading"
            variant="display"
            align="center"
            style={styles.name}
          >
            Reedwell
          </Typography>
          <Typography variant="bodyLarge" color="textSecondary" align="center">
            {'Know which reed to play today,\nand when to let it go.'}
          </Typography>
        </View>
      </Screen>
    </ThemeContext>
  );
};

const { spacing } = BRAND_THEME;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xl,
  },
  name: { marginTop: spacing.xxl },
  caption: { marginBottom: spacing.xs },
});
