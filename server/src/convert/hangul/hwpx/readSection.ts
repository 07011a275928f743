import type { Part } from '../../layout/parts';
import { checkBox, equationText, overprinted, withRuby } from '../inlineText';
import type { Manuscript } from '../manuscript';
import { ParagraphWriter } from '../paragraphWriter';
import { inReadingOrder, type SetParagraph } from '../readingOrder';
import { points } from '../styles';
import { anchorOf, readObject } from './readObjects';
import { childOf, childrenOf, numberOf, textIn, type XmlElement } from './xml';

/** The words of an element that is only a special way to write. */
function elementText(element: XmlElement): string | undefined {
  const { name, attributes } = element;
  switch (name) {
    case 'tab':
      return '\t';
    case 'hyphen':
      return '-';
    case 'nbSpace':
    case 'fwSpace':
      return ' ';
    case 'dutmal':
      return withRuby(
        textIn(childOf(element, 'mainText')),
        textIn(childOf(element, 'subText')),
      );
    case 'compose':
      return overprinted(attributes.composeText ?? '');
    case 'equation':
      return equationText(textIn(childOf(element, 'script')));
    case 'autoNum':
      return /PICTURE|TABLE|EQUATION/.test(attributes.numType ?? '')
        ? attributes.num
        : '';
    case 'checkBtn':
    case 'radioBtn':
      return checkBox(attributes.caption ?? '', attributes.value === 'CHECKED');
    default:
      return undefined;
  }
}

function pour(
  node: XmlElement | string,
  writer: ParagraphWriter,
  manuscript: Manuscript,
): void {
  if (typeof node === 'string') {
    return writer.addText(node);
  }
  const readParts = (holder: XmlElement | undefined): Part[] =>
    inReadingOrder(readSection(childOf(holder, 'subList'), manuscript)).parts;
  const pourAll = (nodes: XmlElement['content']): void =>
    nodes.forEach(child => pour(child, writer, manuscript));
  switch (node.name) {
    case 'run':
      writer.useStyle(numberOf(node, 'charPrIDRef'));
      return pourAll(childrenOf(node));
    case 'ctrl':
      return pourAll(childrenOf(node));
    case 'switch':
      return pourAll(childrenOf(childrenOf(node)[0]));
    case 't':
      return pourAll(node.content);
    case 'lineBreak':
      return writer.breakLine();
    case 'markpenBegin':
    case 'markpenEnd':
      return writer.highlight(node.attributes.color);
    case 'deleteBegin':
    case 'deleteEnd':
      manuscript.isDeleted = node.name === 'deleteBegin';
      return;
    case 'fieldBegin':
      return writer.beginField(
        node.attributes.type === 'HYPERLINK'
          ? textIn(
              childrenOf(childOf(node, 'parameters')).find(
                ({ attributes }) => attributes.name === 'Command',
              ),
            )
          : undefined,
      );
    case 'fieldEnd':
      return writer.endField();
    case 'footNote':
    case 'endNote':
      return writer.addNote(readParts(node));
    case 'header':
    case 'footer':
      return void manuscript.margins.push(readParts(node));
    case 'secPr': {
      const margin = childOf(node, 'pagePr', 'margin');
      manuscript.outlineId = numberOf(node, 'outlineShapeIDRef');
      manuscript.topMargin = points(
        numberOf(margin, 'top') + numberOf(margin, 'header'),
      );
      return;
    }
  }
  const text = elementText(node);
  if (text !== undefined) {
    writer.addText(text);
  } else if (node.name === 'tbl' || childOf(node, 'pos')) {
    writer.addObject(
      readObject(node, { manuscript, readParts }),
      anchorOf(node),
    );
  }
}

export function readSection(
  list: XmlElement | undefined,
  manuscript: Manuscript,
): SetParagraph[] {
  return childrenOf(list, 'p').map(paragraph => {
    const lines = childrenOf(childOf(paragraph, 'linesegarray')).map(line => ({
      firstCharacter: numberOf(line, 'textpos'),
      top: points(numberOf(line, 'vertpos')),
      width: points(numberOf(line, 'horzsize')),
    }));
    const writer = new ParagraphWriter(
      manuscript,
      numberOf(paragraph, 'paraPrIDRef'),
      lines,
    );
    childrenOf(paragraph, 'run').forEach(run => pour(run, writer, manuscript));
    return writer.finish();
  });
}
