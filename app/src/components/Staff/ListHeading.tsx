import type { ReactElement } from 'react';
import { View } from 'react-native';
import { spread } from '../../theme';
import AppText from '../AppText';

interface Props {
  title: string;
  /** At the far end, such as a count. */
  note?: string;
}

export default function ListHeading({ title, note }: Props): ReactElement {
  return (
    <View style={spread}>
      <AppText variant="title" level={2}>
        {title}
      </AppText>
      {note ? <AppText color="second">{note}</AppText> : null}
    </View>
  );
}
