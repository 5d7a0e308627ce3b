import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  FieldList: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Language: undefined;
  SignIn: undefined;
  Tabs: undefined;
  /** Without `fieldId` the form adds a field. */
  FieldForm: {fieldId?: string};
  FieldDetail: {fieldId: string};
  SoilTest: {fieldId: string};
  /** With `fieldId` the screen continues to LiveCapture once connected. */
  DeviceConnect: {fieldId?: string};
  LiveCapture: {fieldId: string};
  Analyse: {readingId: string};
  /** Without `diagnosisId` the screen shows the reading's newest diagnosis. */
  Diagnosis: {readingId: string; diagnosisId?: string};
  Compare: {fieldId: string; diagnosisId?: string};
  Profile: undefined;
  AccountDeletion: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
