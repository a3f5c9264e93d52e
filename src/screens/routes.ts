import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BatchPeople } from '@/batch';
import type { Category, Target } from '@/categories';

export type TabRoutes = {
  /** `savedList` is new each time that everyone in a list got into the address book. */
  Convert: { savedList: string } | undefined;
  Categories: undefined;
  History: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `example` is the index of the welcome example that was tapped. */
  CategoryEditor: { category?: Category; example?: number } | undefined;
  BatchSelect: { target: Target };
  /** With no target, `unlabeled` has the names that "No label" wrote before. */
  BatchPreview: { target: Target; batch: BatchPeople; unlabeled?: string[] };
  Settings: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

/** A tab only ever opens screens of the stack around it. */
export interface TabScreenProps {
  navigation: Pick<StackScreenProps<'Tabs'>['navigation'], 'navigate'>;
}

export interface ConvertScreenProps extends TabScreenProps {
  route: RouteProp<TabRoutes, 'Convert'>;
}
