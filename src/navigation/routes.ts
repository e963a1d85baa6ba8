import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Stock: undefined;
  Projects: undefined;
  Shopping: undefined;
  Match: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ThreadDetail: { threadId: string };
  ThreadEditor: { threadId?: string; prefill?: { brand: string; code: string } | { hex: string } };
  StashOverview: undefined;
  AddMany: undefined;
  ProjectDetail: { projectId: string };
  ProjectEditor: { projectId?: string };
  RequirementEditor: { projectId: string; requirementId?: string };
  ImportPattern: { projectId?: string };
  PhotoSample: undefined;
  Paywall: { reason?: string };
  Legal: { document: 'privacy' | 'terms' };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // Declaration merging types every `useNavigation()` call.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
