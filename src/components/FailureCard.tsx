import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { IconSquare } from './IconSquare';
import { MessageCard, type MessageCardProps } from './MessageCard';

export function FailureCard(props: Omit<MessageCardProps, 'illustration'>): ReactNode {
    return <MessageCard {...props} illustration={<IconSquare icon={TriangleAlert} tone="warning" size={56} />} />;
}
