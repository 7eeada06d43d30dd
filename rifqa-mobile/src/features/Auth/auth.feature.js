import { ProfileSync } from './components/ProfileSync';

export const authFeature = {
  accountComponents: [ProfileSync],
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      titleKey: 'auth.signIn',
      permission: 'anyone',
      isSignedOutOnly: true,
      getComponent: () => require('./screens/SignInScreen').SignInScreen,
    },
  ],
};
