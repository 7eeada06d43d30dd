import { HeldPhoneBar } from './components/HeldPhoneBar';
import { PhoneRequestBanner } from './components/PhoneRequestBanner';
import { ProfileSync } from './components/ProfileSync';

export const authFeature = {
  accountComponents: [ProfileSync, HeldPhoneBar, PhoneRequestBanner],
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      titleKey: 'auth.signIn',
      permission: 'anyone',
      isSignedOutOnly: true,
      getComponent: () => require('./screens/SignInScreen').SignInScreen,
    },
    {
      name: 'AddCard',
      path: 'settings/add-card',
      titleKey: 'auth.addCard',
      permission: 'signedIn',
      getComponent: () => require('./screens/AddCardScreen').AddCardScreen,
    },
    {
      name: 'UnlockAccount',
      path: 'settings/unlock',
      titleKey: 'auth.unlock',
      permission: 'signedIn',
      getComponent: () => require('./screens/UnlockAccountScreen').UnlockAccountScreen,
    },
    {
      name: 'ResetPassword',
      path: 'reset-password',
      titleKey: 'auth.password.resetTitle',
      permission: 'anyone',
      getComponent: () => require('./screens/PasswordRecoveryScreen').PasswordRecoveryScreen,
    },
    {
      name: 'SetPassword',
      path: 'set-password',
      titleKey: 'auth.password.setTitle',
      permission: 'anyone',
      getComponent: () => require('./screens/SetPasswordScreen').SetPasswordScreen,
    },
    {
      name: 'ChangePassword',
      path: 'settings/password',
      titleKey: 'auth.password.change',
      permission: 'admin',
      getComponent: () => require('./screens/ChangePasswordScreen').ChangePasswordScreen,
    },
  ],
};
