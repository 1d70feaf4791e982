import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useSignInForm, type SignInFields } from '@/hooks/account/use-sign-in-form';

export type SignInFormProps = {
  onSignedIn: (recoveryCode?: string) => Promise<void>;
  /** Adds "Not now". */
  onSkip?: () => void;
  /** Stands above the fields. */
  children?: ReactNode;
};

export function SignInForm({ onSignedIn, onSkip, children }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { form, submit } = useSignInForm(onSignedIn);
  const { errors, isSubmitting: disabled } = form.formState;
  const [isRecovering, setRecovering] = useState(false);
  const [showsServer, setShowsServer] = useState(!form.getValues('server'));

  const field = (
    name: keyof SignInFields,
    label: string,
    { hint, ...props }: Partial<TextFieldProps> & { hint?: string } = {},
  ): ReactElement => (
    <Section title={label} error={errors[name]?.message} hint={hint}>
      <Controller
        control={form.control}
        name={name}
        render={({ field: { value, onChange, ref }, fieldState: { invalid } }) => (
          <TextField
            {...{ label, value, ref, invalid, ...props }}
            onChangeText={onChange}
            autoCapitalize="none"
            autoCorrect={false}
            testID={`auth-${name}`}
          />
        )}
      />
    </Section>
  );

  const footer = (
    <>
      {errors.root?.message && <Banner tone="danger" message={errors.root.message} />}
      {isRecovering ? (
        <Button
          label={t('account.setPassword')}
          onPress={() => submit('recover')}
          disabled={disabled}
          testID="recover"
        />
      ) : (
        <Row>
          <Button
            variant="secondary"
            label={t('account.signIn')}
            onPress={() => submit('signIn')}
            disabled={disabled}
            testID="sign-in"
            style={styles.half}
          />
          <Button
            label={t('account.signUp')}
            onPress={() => submit('signUp')}
            disabled={disabled}
            testID="sign-up"
            style={styles.half}
          />
        </Row>
      )}
      {onSkip && (
        <Button
          variant="quiet"
          label={t('account.notNow')}
          onPress={onSkip}
          testID="skip-account"
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      {field('handle', t('account.handle'), { autoComplete: 'username' })}
      {isRecovering && field('recoveryCode', t('account.recoveryCode'))}
      {field('password', t(isRecovering ? 'account.newPassword' : 'account.password'), {
        secureTextEntry: true,
        hint: isRecovering ? undefined : t('account.required.message'),
      })}
      {(showsServer || errors.server) && field('server', t('account.server'), { inputMode: 'url' })}
      <Row wrap style={styles.links}>
        <Button
          variant="quiet"
          label={t(isRecovering ? 'account.backToSignIn' : 'account.forgot')}
          onPress={() => setRecovering(!isRecovering)}
        />
        {!showsServer && (
          <Button
            variant="quiet"
            label={t('account.changeServer')}
            onPress={() => setShowsServer(true)}
          />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: 'stretch' },
  links: { justifyContent: 'space-between' },
});
