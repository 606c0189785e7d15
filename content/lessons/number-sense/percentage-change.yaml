takeaway: A percentage is always a share of something, so after one change the next percentage is taken from a different amount.
keywords: [percent, percentage, discount, sale, price rise, tip, increase, decrease, multiplier]
steps:
  jacket:
    title: Back where it started?
    text: A jacket costs 80 euros. The shop takes 50% off for a sale, and afterwards puts the price up by 50%. What does it cost now?
    reveal: "**60 euros.** The cut was half of 80, but the rise was only half of 40."
    icon: coat
  ten-percent:
    text: "**Per cent** means out of a hundred, so the whole of anything is 100%. The handiest piece is **10%**, which is a tenth. Find that, and you can build the others. For 35% of 80, take three tenths and half of another."
    figure:
      alt: A bar of 80 is cut into ten blocks of 8. Three and a half blocks are shaded, so 35 per cent is 28.
      drawing:
        height: 112
        svg: |
          <path d="M10 32 v-6 H309 v6" color=muted sw=1.5/><text x=160 y=13 bold>100% is 80</text>
          <repeat n=10><rect x={10 + i*30} y=38 w=28.5 h=34 rx=3 fill="{i < 3 ? 'orange-mid' : 'grey-soft'}"/><text if="i != 3" x={24 + i*30} y=55 color="{i < 3 ? 'black' : 'ink'}">8</text></repeat>
          <rect x=100 y=38 w=14.5 h=34 rx=3 fill=orange-mid/><text x=107 y=55 color=black>4</text>
          <path d="M10 78 v6 H114 v-6" color=orange sw=1.5/><text x=62 y=98 bold color=orange>35% is 28</text>
          <path d="M280 78 v6 H309 v-6" color=muted sw=1.5/><text x=294 y=98 color=muted>10%</text>
  service-charge:
    gap: A meal in Mumbai costs 1,200 rupees. A tip of 15% would be ___ rupees.
    answer: 180
    hint: Find a tenth, then add half as much again.
    why: 10% is 120 and 5% is 60. Together they make 180.
  down-then-up:
    text: Here a price of 100 is cut and then raised. The rise is measured against the **middle** bar, the price at that moment. A shorter bar has smaller percentages, so an equal rise never quite gets you home.
    figure:
      alt: Three bars show a price of 100, the price after a chosen cut, and the price after a chosen rise. A dashed line marks the starting price.
      drawing:
        height: 168
        sliders:
          cut: { label: Cut, min: 10, max: 60, step: 10, value: 50, unit: '%' }
          rise: { label: Then rise, min: 0, max: 100, step: 5, value: 50, unit: '%' }
        let: { low: 100 - cut, final: low*(1 + rise/100) }
        readouts: { Final price: '{fixed(final, 1)}' }
        svg: |
          <g anchor=start><text x=10 y=12>At first</text><text x=10 y=66>After the cut</text><text x=10 y=120>After the rise</text></g>
          <rect x=10 y=22 w=160 h=28 rx=3 fill=blue-mid/><text x=90 y=36 bold color=black>100</text>
          <rect x=10 y=76 w=160 h=28 rx=3 fill=red-soft/>
          <rect x=10 y=76 w={low*1.6} h=28 rx=3 fill=blue-mid/><text x={10 + low*0.8} y=90 bold color=black>{low}</text><text x=178 y=90 anchor=start bold color=red>−{cut}</text>
          <rect x=10 y=130 w={final*1.6} h=28 rx=3 fill=green-mid/><rect x=10 y=130 w={low*1.6} h=28 rx=3 fill=blue-mid/><text x={10 + low*0.8} y=144 bold color=black>{low}</text>
          <text x=178 y=119 anchor=start bold color=green>+{final - low}</text>
          <path d="M170 16 V164" dashed sw=1.5/>
  recover:
    gap: After a cut of 20%, a price needs a rise of ___% to return to where it began.
    figure: down-then-up
    answer: 25
    hint: Set the cut, then raise the price until the last bar meets the dashed line.
    why: The price falls from 100 to 80. It must regain 20, and 20 is a quarter of 80.
  multipliers:
    title: Think about what is left
    text: Taking 30% off leaves 70%, so it is the same as multiplying by 0.7. Adding 30% gives 130%, which is multiplying by 1.3. Changes in a row then simply **multiply**. Here is the jacket again.
    formula: 80 \times 0.5 \times 1.5 = 60
    spoken: Eighty times nought point five times one point five equals sixty
  as-multipliers:
    match: Match each change to the multiplication that does the same job.
    answer: { 20% off: × 0.8, 80% off: × 0.2, Up 20%: × 1.2, Up 100%: × 2, Up 200%: × 3 }
    hint: Start from 100%, add or remove the change, and see what you have.
    why: You end with 80%, 20%, 120%, 200% and 300% of the original. A rise of 200% triples a price, because you still have the first 100%.
  best-deal:
    sort: Four shops sell the same shoes, first priced at 100. Order the offers by what you pay.
    answer: [60% off, "50% off, then 10% off that", "30% off, then 30% off that", "70% off, then up by 70%"]
    ends: [Cheapest, Dearest]
    hint: Take each step in turn, always from the latest price.
    why: You pay 40, 45, 49 and 51. Two discounts in a row save less than their sum, because the second comes off a smaller price.
  flip-it:
    title: A free trick
    text: What is 8% of 50? If that feels awkward, try 50% of 8.
    reveal: Both are **4**. Each is 8 × 50 ÷ 100, and the order of a multiplication makes no difference.
    icon: light-bulb
  tax-first:
    tap: A shop must add 10% tax, and you have a voucher for 20% off. Which order gives you the lower price?
    answer: Neither, as both cost the same
    wrong:
      Tax first, so the discount is bigger: The discount is bigger that way, but so is the tax, by the same amount.
      Voucher first, so less is taxed: The tax is smaller that way, but so is the discount, by the same amount.
    hint: Try both on a price of 100.
    why: On a price of 100, the two orders give 100 × 1.1 × 0.8 and 100 × 0.8 × 1.1, which both come to 88. Percentage changes multiply, so their order does not matter.
