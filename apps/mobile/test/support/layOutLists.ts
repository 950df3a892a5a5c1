import { ScrollView, StyleSheet, View } from 'react-native';

export const LIST_HEIGHT = 600;
export const ROW_HEIGHT = 100;
const LIST_WIDTH = 390;

// LegendList corrects the scroll offset by moving an empty anchor view, which it places this far down or more.
const MIN_ANCHOR_TOP = 1e6;

const latestList = { scrollView: null, offset: 0 };

function reportLayout(view, height: number) {
  queueMicrotask(() => view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: LIST_WIDTH, height } } }));
}

function createScrollEvent(y: number) {
  return {
    nativeEvent: { contentOffset: { x: 0, y }, layoutMeasurement: { width: LIST_WIDTH, height: LIST_HEIGHT } },
  };
}

function reportScroll(scrollView, y: number) {
  if (scrollView === latestList.scrollView) latestList.offset = y;
  scrollView.props.onScroll?.(createScrollEvent(y));
}

/**
 * Does the native side's work for the views that mount from now on: sizes, `scrollTo` and
 * `maintainVisibleContentPosition`. Without it, a LegendList renders no rows.
 */
export function layOutLists() {
  View.prototype.componentDidMount = function () {
    reportLayout(this, ROW_HEIGHT);
  };
  View.prototype.componentDidUpdate = function (previousProps) {
    const distance = this.props.style?.top - previousProps.style?.top;
    if (this.props.style?.top > MIN_ANCHOR_TOP && distance !== 0) {
      queueMicrotask(() => reportScroll(latestList.scrollView, latestList.offset + distance));
    }
  };
  ScrollView.prototype.componentDidMount = function () {
    // Among scroll views, only a LegendList's has this prop.
    if (this.props.maintainVisibleContentPosition) Object.assign(latestList, { scrollView: this, offset: 0 });
    reportLayout(this, LIST_HEIGHT);
  };
  ScrollView.prototype.scrollTo = function ({ y }) {
    queueMicrotask(() => reportScroll(this, y));
  };
}

/** Drags the list that mounted last to the offset `y`. */
export function scrollList(y: number) {
  const { scrollView } = latestList;
  scrollView.props.onScrollBeginDrag(createScrollEvent(latestList.offset));
  reportScroll(scrollView, y);
  scrollView.props.onScrollEndDrag(createScrollEvent(y));
}

/** Returns where the row that holds `element` starts: among the rows, and relative to the scroll offset. */
export function getRowPosition(element) {
  const { top } = StyleSheet.flatten(element.props.style) ?? {};
  return top === undefined ? getRowPosition(element.parent) : { top, scrolledTop: top - latestList.offset };
}
