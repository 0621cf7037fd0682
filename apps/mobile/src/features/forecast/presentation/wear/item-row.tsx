import { capitalised, type Figures } from '@cwg/advice';
import { isGarment } from '@cwg/contracts';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  Fact,
  fill,
  GarmentGlyph,
  Hint,
  Row,
  Tag,
  TapRow,
  ThemedText,
} from '@/components/ui';
import { garmentLabel, itemName } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { radius, space, useColors } from '@/theme/theme';
import { itemSum } from './item-sum';
import { NotOwnedAction } from './not-owned-action';
import type { ItemView } from './wear-view';

interface ItemRowProps {
  item: ItemView;
  figures: Figures;
}

function Detail({ item: { item, cause }, figures }: ItemRowProps): ReactNode {
  const sum = cause && itemSum(cause, figures);
  return (
    <Column gap="xs" style={[styles.detail, { backgroundColor: useColors().well }]}>
      {sum?.terms.map((term) => (
        <Fact key={term.name} {...term} />
      ))}
      {sum && <Hint>{sum.rule}</Hint>}
      {isGarment(item) && <NotOwnedAction garment={item} />}
    </Column>
  );
}

export function ItemRow({ item, figures }: ItemRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  if (item.coveredBy) {
    return (
      <View style={styles.covered}>
        <Hint>{strings.wear.covered(garmentLabel(item.item), item.note ?? '')}</Hint>
      </View>
    );
  }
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
            <ThemedText kind="strong">{capitalised(itemName(item))}</ThemedText>
            {item.timing && <Tag warm>{item.timing}</Tag>}
          </Row>
          <Hint>{item.reason}</Hint>
          {item.note && <ThemedText kind="small">{item.note}</ThemedText>}
        </Column>
      </TapRow>
      {open && <Detail item={item} figures={figures} />}
    </>
  );
}

const styles = StyleSheet.create({
  covered: { paddingHorizontal: space.l, paddingVertical: space.s },
  detail: { margin: space.m, marginTop: 0, padding: space.m, borderRadius: radius.control },
});
