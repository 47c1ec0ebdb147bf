import { CommonActions, useNavigation } from '@react-navigation/native';

const STARTING_SCREENS = ['NewBill', 'WithWhom', 'NewBillEditor'];

/** Opens a bill in place of the screens that made it, so that Back leads to where they began. */
export function useOpenNewBill() {
  const navigation = useNavigation();
  return (billId: string, { toCheck = false } = {}) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !STARTING_SCREENS.includes(name)),
        ...(toCheck ? ['Bill', 'EditBill'] : ['Bill']).map((name) => ({
          key: `${name}-${billId}`,
          name,
          params: { billId },
        })),
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
}
