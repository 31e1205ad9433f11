import { BackCapsule } from '@/components/Capsule';
import { useRoutes } from '@/navigation/routes';

export function BackHeader({ title }: { title: string }) {
  return <BackCapsule title={title} onBack={useRoutes().goBack} />;
}
