import { Card } from './Card';
import { Touchable, type TouchableProps } from './Touchable';

/** A card in a list that opens something. Its content dims while held, and its ground does not. */
export const PressableCard = (touchable: TouchableProps) => (
  <Card padding="none">
    <Touchable {...touchable} />
  </Card>
);
