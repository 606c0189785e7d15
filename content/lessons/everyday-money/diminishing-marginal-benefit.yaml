takeaway: Each extra unit of a thing usually adds less than the one before, so keep going only while the next is worth more than it costs.
keywords: [marginal benefit, diminishing returns, one more, utility, pizza, special offer, buffet, water and diamonds]
steps:
  water-and-diamonds:
    title: An old puzzle
    icon: gem-stone
    text: You would die without water, and you can live happily without diamonds. Yet offered a bucket of one or a handful of the other, you would take the diamonds. Are you being foolish?
    reveal: No. You are not choosing between all water and all diamonds. You already have plenty of water, and the offer is **one more bucket**.
  slices:
    text: What you gain from one more of something is its **marginal benefit**. Each bar shows the most that hungry Nico would pay for that slice of pizza. The first is bliss, and the sixth is hard work. He should buy a slice only if its bar rises above the price.
    figure:
      alt: Six slices of pizza are worth 9, 7, 5, 3, 1 and 0 euros to Nico in turn. A line marks the price, and the part of each bar above it is coloured as his gain.
      caption: The green part is what he gains beyond what he pays.
      drawing:
        height: 206
        sliders:
          price: { label: Price of a slice (€), min: 0, max: 10, step: 2, value: 6 }
        let: { worth: [9, 7, 5, 3, 1, 0], names: [1st, 2nd, 3rd, 4th, 5th, 6th] }
        svg: |
          <path d="M8 156H270" color=muted sw=1/>
          <repeat n=6><rect x={14+i*43} y={155-worth[i]*14} w=34 h={1+worth[i]*14} fill=grey-mid/><text x={31+i*43} y=197 size=12 color=muted>{names[i]}</text></repeat>
          <repeat n=6><icon name=pizza x={31+i*43} y=174 size=28 opacity="{worth[i] > price ? 1 : 0.25}"/><rect if="worth[i] > price" x={14+i*43} y={155-worth[i]*14} w=34 h={(worth[i]-price)*14} fill=green-mid/></repeat>
          <path d="M8 {155-price*14}H272" color=purple dashed/><text x=296 y={155-price*14} bold color=purple>Price</text>
          <repeat n=6><text x={31+i*43} y={147-worth[i]*14} bold halo>€{worth[i]}</text></repeat>
  how-many:
    gap: If slices cost €4 each, Nico does best to buy ___ of them.
    figure: slices
    answer: 3
    accept: [three]
    hint: Take the slices one at a time, and stop at the first that is not worth its price.
    why: The third is worth €5 to him, so it is a good buy. The fourth is worth only €3. It is the same pizza, but he is no longer the same hungry man.
  average-trap:
    tap: Four slices are worth €9, €7, €5 and €3 to Nico, and cost €4 each. He says, "That's €24 of pleasure for €16, so I'll take all four." What is wrong?
    answer: The total hides a loss on the last slice
    wrong:
      Nothing, since 24 is more than 16: Four slices beat none, but he also has the choice of three.
      He should buy only the slice that he enjoys most: The second and third are still worth more than they cost.
    hint: Compare buying four with buying three.
    why: Three slices give €21 for €12, a gain of €9. Four give a gain of only €8. Good early units can disguise a bad last one.
  total:
    text: A falling marginal benefit does not mean that you are getting worse off. While it stays above zero, the **total** still climbs, only by smaller and smaller steps. The pattern turns up far from the dinner table, as in this evening of revision.
    figure:
      alt: A staircase of test marks. With no revision the mark is 40. After one, two, three, four and five hours it is 60, 72, 79, 83 and 85.
      caption: An example.
      drawing:
        height: 196
        let: { marks: [40, 40, 60, 72, 79, 83, 85] }
        svg: |
          <text x=10 y=12 anchor=start color=muted>Expected mark</text>
          <repeat n=6><rect x={16+i*49} y={158-marks[i]*1.6} w=44 h={marks[i]*1.6} fill=blue-soft/><rect if="i > 0" x={16+i*49} y={158-marks[i+1]*1.6} w=44 h={(marks[i+1]-marks[i])*1.6} fill=blue-mid/><text x={38+i*49} y={148-marks[i+1]*1.6} bold>{marks[i+1]}</text><text x={38+i*49} y=169 size=12 color=muted>{i}</text></repeat>
          <text x=160 y=186 color=muted>Hours of revision</text>
  two-tests:
    estimate: You have two tests tomorrow, and revision for each follows this chart. You have four hours to share between them. What is the highest total that your two marks can reach?
    figure: total
    answer: 144
    unit: marks
    tolerance: 0.01
    hint: Give each hour to whichever subject it would help most.
    why: Two hours each gives 72 + 72 = 144. A third hour on one subject would add 7 marks, but taking it from the other would lose 12.
  buckets:
    sort: In a drought, a family puts each bucket of water to the most urgent use left. Order the uses from the first bucket to the last.
    answer: [Drinking, Washing themselves, Watering the flowers, Filling water pistols]
    ends: [First bucket, Last bucket]
    hint: Which would they give up first, and which last?
    why: This is why marginal benefit falls. You meet your greatest need first, so each extra unit goes to a lesser one.
  offer:
    tap: One melon costs €3, or you can have two for €5. The first is worth €6 to you. The second would probably go soft, and is worth €1. What should you buy?
    answer: One melon
    wrong:
      Two, since each is then cheaper: The average price falls, but you pay €2 more for something worth €1 to you.
      None at all: The first melon is worth twice its price to you.
    hint: What does the second melon add to the bill, and what does it add for you?
    why: The question is always about the next one. It adds €2 of cost and €1 of benefit, so the offer is no bargain for you.
