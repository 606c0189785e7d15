takeaway: Matching a panel's ring widths to a dated record gives the year of its last ring, and so the earliest date at which it could have been painted.
keywords: [dendrochronology, tree rings, oak panel, dating a painting, sapwood, Baltic oak, cross-dating, wood]
steps:
  barcode:
    title: Look at the edge
    icon: wood
    text: Early Netherlandish painters worked on oak, much of it shipped from the Baltic. The end of a plank may show 200 rings. Counting them tells you how long that wood took to grow. How could they tell you *when*?
    reveal: By their **widths**. Trees in one region share good and bad years, in a sequence that never repeats.
  cross-date:
    text: Overlapping samples from living trees, buildings and older timbers give a dated **master chronology**. You remove each tree's slow growth trend, slide its series along the master, and measure the agreement at every position. This is **cross-dating**.
    figure:
      alt: A long zigzag of ring widths from 1470 to 1520, with a shorter zigzag from a panel below it. A slider moves the short one, and a read-out says how well they fit.
      caption: Invented data. A real match needs many more rings.
      drawing:
        height: 170
        sliders:
          lastYear: { label: Year of last ring, min: 1500, max: 1520, step: 1, value: 1502 }
        let:
          offset: lastYear - 1500
        readouts: { Fit: "{lastYear == 1513 ? 'close' : 'poor'}" }
        svg: |
          <repeat n=6><path d="M{20+i*56} 20V148" color=line sw=1/><text x={20+i*56} y=160 size=12 color=muted>{1470+i*10}</text></repeat>
          <repeat n=50><path d="M{20+i*5.6} {76-50*noise(i)}L{25.6+i*5.6} {76-50*noise(i+1)}" color=blue sw=1.8/></repeat><text x=44 y=10 color=blue bold>Master</text><text x=30 y=116 color=orange bold>Panel</text>
          <repeat n=22><path d="M{20+(offset+8+i)*5.6} {136-46*noise(i+21)-6*noise(i+90)}L{25.6+(offset+8+i)*5.6} {136-46*noise(i+22)-6*noise(i+91)}" color=orange sw=1.8/></repeat><path d="M{188+offset*5.6} 20V148" color=orange dashed sw=1/>
  find-year:
    gap: Slide the panel's series until its peaks and troughs line up with the master. Its last ring grew in ___.
    figure: cross-date
    answer: 1513
    wrong: [1504, 1509, 1518]
    hint: Pick one distinctive feature in the short series, and look for it above.
    why: Only one position fits, and a year to either side fails completely. That is why the method can date a ring to the exact year.
  significance:
    text: Try a thousand positions, and some will correlate by luck. So the correlation r is converted into a t-value, which allows for the number of rings n. About 3.5 is suggestive, and analysts like to see 5 or more against several independent chronologies.
    formula: t = \frac{r\sqrt{n-2}}{\sqrt{1-r^2}}
    spoken: t equals r times the root of the difference n minus two, over the root of the difference one minus r squared
  t-value:
    estimate: A plank with 146 rings matches the master with r = 0.6. What is its t-value?
    formula: significance
    answer: 9
    unit: (t-value)
    tolerance: 0.04
    hint: Both square roots come out neatly.
    why: 0.6 × 12 ÷ 0.8 = 9, a very secure match. The same r from 18 rings would give only 3, which is why small pieces often cannot be dated.
  sapwood:
    text: The last ring on the panel is not the tree's last. Joiners trimmed off the outer **sapwood**, which insects attack. Baltic oaks have at least about 9 sapwood rings, and typically 15. Some heartwood may have gone as well. The wood then needed two years or more for shipping and drying.
    figure:
      alt: A wedge of oak from pith to bark. The plank is cut from the dark heartwood, and stops short of the pale sapwood beneath the bark.
      drawing:
        height: 170
        svg: |
          <sector x=14 y=84 r=286 from=-13 to=13 fill=#5d4a3a/><sector x=14 y=84 r=276 from=-13 to=13 fill=#ecd9ac/><sector x=14 y=84 r=240 from=-13 to=13 fill=#b98a4c/>
          <repeat n=33><arc x=14 y=84 r={14+i*8+noise(i)*4} from=-13 to=13 stroke=#7a5628 sw=0.8/></repeat>
          <rect x=84 y=74 w=160 h=20 fill=white fill-opacity=0.25 stroke=#1c3c8c sw=2.5/>
          <label x=90 y=22 to=130,74>Plank</label><label x=196 y=12 to=268,46>Sapwood</label><label x=150 y=156 to=243,94 w=130>Last measured ring</label>
  earliest-painting:
    gap: A panel's last heartwood ring grew in 1544. Allowing at least 9 sapwood rings and 2 years of drying, it was painted no earlier than ___.
    answer: 1555
    hint: Both allowances push the date later.
    why: 1544 + 9 + 2 = 1555. Reasoning like this showed that several pictures once given to Hieronymus Bosch are on trees that outlived him.
  verdicts:
    match: A painter worked from 1480 until his death in 1516. Match each finding about a panel to what follows.
    answer:
      Its last ring grew in 1530: He cannot have painted it
      Its last ring grew in 1470: The date fits, but says nothing of the workshop
      It is from the same tree as a documented work: It probably passed through his supplier
      It has only 25 rings: No reliable date can be given
    hint: Decide whether each excludes, permits, connects or fails.
    why: Rings can rule a painter out with near certainty. They can never prove who held the brush.
  old-wood:
    tap: A dealer says that a panel's rings end in 1490, so its picture must be 500 years old. What has he overlooked?
    answer: A new picture can be painted on very old wood
    wrong:
      Oak rings cannot be dated exactly: The rings can be, to the year.
      The picture may be older than the wood: Nobody can paint on a ring that has not yet grown.
    hint: Which event does the method actually date?
    why: The date is a lower limit only. Forgers buy old furniture and worthless old pictures for exactly this reason.
