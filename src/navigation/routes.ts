import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '../domain/days';
import type { IntakeEntry, IntakeType, Measurement } from '../domain/entities';

export type TabParams = {
  Home: undefined;
  Metrics: undefined;
  Guide: undefined;
  Resources: undefined;
  More: undefined;
};

export type StackParams = {
  Blocked: undefined;

  Welcome: undefined;
  ResetPassword: { email: string };
  LeftRecords: undefined;
  EraseRecords: { accountId: string; maskedEmail: string; gone: boolean };

  Disclaimer: undefined;
  KeepRecords: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  MeasurementForm: { stored: Measurement } | undefined;
  IntakeForm: { type: IntakeType; day?: Day; stored?: IntakeEntry };
  Settings: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
