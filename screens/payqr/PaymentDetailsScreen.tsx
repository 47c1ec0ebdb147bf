import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { PaymentForm } from './PaymentForm';

const TITLE = 'Payment details';

export function PaymentDetailsScreen() {
  const navigation = useNavigation();
  return (
    <PaymentForm
      onSaved={() => navigation.goBack()}
      fallback={
        <Screen title={TITLE}>
          <Skeleton />
        </Screen>
      }
    >
      {(fields, save) => (
        <Screen title={TITLE} footer={<Button label="Save" onPress={save} />}>
          {fields}
        </Screen>
      )}
    </PaymentForm>
  );
}
