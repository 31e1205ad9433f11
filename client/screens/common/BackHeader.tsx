import { Button } from '@/components/Button';
import { Capsule } from '@/components/Capsule';
import { useRoutes } from '@/navigation/routes';

export function BackHeader({ title }: { title: string }) {
  const routes = useRoutes();
  const back = (
    <Button
      compact
      iconOnly
      kind="quiet"
      tone="text"
      icon="arrow-left"
      label="Back"
      onPress={routes.goBack}
    />
  );
  return <Capsule title={title} left={back} />;
}
