import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { Text } from './Text';

/** Nothing shows without a message. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  ) : null;
}
