import type { StackParamList } from '@/navigation/routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
