import type { Figures } from '@cwg/advice';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  ThemedText,
  Fact,
  fill,
  GarmentGlyph,
  Hint,
  Row,
  Tag,
  TapRow,
} from '@/components/ui';
import { garmentLabel } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { radius, space, useColors } from '@/theme/theme';
import { itemSum } from './item-sum';
import type { ItemView } from './wear-view';

interface ItemRowProps {
  item: ItemView;
  figures: Figures;
}

function Sum({ item, figures }: ItemRowProps): ReactNode {
  const { terms, rule } = itemSum(item.cause, figures);
  return (
    <Column gap="xs" style={[styles.sum, { backgroundColor: useColors().well }]}>
      {terms.map((term) => (
        <Fact key={term.name} {...term} />
      ))}
      <Hint>{rule}</Hint>
    </Column>
  );
}

export function ItemRow({ item, figures }: ItemRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TapRow
        aria-expanded={open}
        accessibilityHint={strings.wear.sumHint}
        onPress={() => setOpen(!open)}
      >
        <GarmentGlyph garment={item.item} />
        <Column gap="hair" style={fill}>
          <Row spread wrap gap="xs">
            <ThemedText kind="strong">{garmentLabel(item.item)}</ThemedText>
            {item.timing && <Tag warm>{item.timing}</Tag>}
          </Row>
          <Hint>{item.reason}</Hint>
          {item.note && <ThemedText kind="small">{item.note}</ThemedText>}
        </Column>
      </TapRow>
      {open && <Sum item={item} figures={figures} />}
    </>
  );
}

const styles = StyleSheet.create({
  sum: { margin: space.m, marginTop: 0, padding: space.m, borderRadius: radius.control },
});
