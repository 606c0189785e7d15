takeaway: A circle's slices rearrange into a rectangle of area π times the radius squared, so doubling its width gives four times the area.
keywords: [circle, area, pi r squared, pizza, radius, value for money, pipe, scaling]
steps:
  offer:
    title: Is it a fair swap?
    text: You order a pizza 40 cm across. The kitchen has run out, and offers you two pizzas 20 cm across instead. Should you accept?
    reveal: You would get only **half** as much. The part left uncovered here is as big as the two small pizzas together.
    figure:
      alt: Two pizzas 20 centimetres wide lie side by side on the outline of one 40 centimetres wide, leaving large spaces above and below.
      drawing:
        height: 210
        svg: |
          <circle cx=160 cy=105 r=100 color=orange dashed/>
          <repeat n=2 as=j>
            <circle cx={110+100*j} cy=105 r=50 fill=#D99A4E/><circle cx={110+100*j} cy=105 r=43 fill=#FBD56B stroke=#D9532F sw=2.5/>
            <repeat n=6><circle cx={110+100*j+27*cosd(60*i+25*j)} cy={105+27*sind(60*i+25*j)} r=7 fill=#D9432F/></repeat>
            <repeat n=3><ellipse transform="translate({110+100*j} 105) rotate({120*i+40*j})" cx=8 rx=6 ry=3 fill=#3E9B4F/></repeat>
          </repeat>
          <text x=160 y=36 bold>40 cm across</text><text x=160 y=174>Two of 20 cm</text>
  slices:
    text: To measure a circle, slice it and lay the slices top to tail. Thinner slices make something ever closer to a **rectangle**. Its height is the **radius** r, from centre to edge. The crust, π × 2r in all, is split between top and bottom, so the width is π × r.
    figure:
      alt: A sliced circle, and the same slices laid alternately up and down. With more slices the row approaches a rectangle of height r and width pi times r.
      drawing:
        height: 240
        sliders:
          n: { label: Slices, min: 4, max: 48, step: 4, value: 8 }
        let: { half: 180/n, chord: 120*sind(half), rise: 60*cosd(half), left: 160 - chord*(n/2 - 0.5)/2 }
        svg: |
          <arrow from=66,216 to=254,216 both sw=1.2/><text x=160 y=229 bold>π × r</text>
          <arrow from=284,144 to=284,204 both sw=1.2/><text x=298 y=174 bold>r</text>
          <repeat n={n}><sector x=160 y=66 r=60 from={2*half*i} to={2*half*(i+1)} fill="{i < n/2 ? 'orange-mid' : 'teal-mid'}" stroke=card sw=1/></repeat>
          <repeat n={n/2}>
            <sector x={left+chord*i} y={174+rise/2} r=60 from={90-half} to={90+half} fill=orange-mid stroke=card sw=1/>
            <sector x={left+chord*(i+0.5)} y={174-rise/2} r=60 from={270-half} to={270+half} fill=teal-mid stroke=card sw=1/>
          </repeat>
  pancake:
    gap: A pancake has a radius of 10 cm and is 62.8 cm round. Cut into very thin slices and laid top to tail, it makes a rectangle with an area of ___ cm².
    answer: 314
    wrong: [628, 100, 157]
    hint: Only half of the edge lies along the top of the rectangle.
    why: The rectangle is 62.8 ÷ 2 = 31.4 cm wide and 10 cm high, so it covers 314 cm². So did the pancake.
  formula:
    text: Width times height gives π × r × r. We write r × r as r², "r squared". The big pizza has a radius of 20 cm, so it covers 3.14 × 400 = 1,256 cm². Each small one covers 3.14 × 100 = 314 cm², just a quarter as much.
    formula: A = \pi r^2
    symbols: { A: area, r: radius (half the diameter) }
    spoken: A equals pi r squared
  sprinkler:
    estimate: A turning sprinkler wets everything within 5 m of it. What area of lawn does it water?
    answer: 78.5
    unit: m²
    tolerance: 0.03
    hint: Its reach is the radius. Square that first.
    why: 5 × 5 = 25, and 3.14 × 25 = 78.5 m².
  growth:
    text: The radius counts twice, because a bigger circle is both wider and taller. Twice the radius gives 2 × 2 = **4 times** the area. Three times the radius gives 9 times. The circle grows just as the square on its radius does.
    figure:
      alt: A circle with a square drawn on its radius. As the radius goes from 1 to 2, 3 and 4, the square holds 1, 4, 9 and 16 small squares, and the circle always covers 3.14 times as much.
      drawing:
        height: 204
        sliders:
          r: { label: Radius, min: 1, max: 4, step: 1, value: 3 }
        readouts: { Square: '{r*r}', Circle: '3.14 × {r*r} ≈ {fixed(3.14*r*r, 1)}' }
        svg: |
          <circle cx=160 cy=102 r={24*r} color=orange/>
          <repeat n={r*r}><rect x={160+24*(i%r)} y={78-24*floor(i/r)} w=24 h=24 fill=blue-mid fill-opacity=0.45 stroke=blue sw=1/></repeat>
          <circle cx=160 cy=102 r=3 fill=ink/>
  pipes:
    tap: A drain 50 cm wide is to be replaced by pipes 10 cm wide. How many are needed to give the same total area of opening?
    answer: 25
    wrong:
      5: Five would span the drain's width, but leave most of its opening uncovered.
      10: The scale factor is multiplied by itself, not doubled.
      16: That is about 5 × π. Both circles have π in their area, so it cancels.
    hint: How many times wider is the drain? Area grows in two directions.
    why: The drain is 5 times as wide, so its opening has 5 × 5 = 25 times the area.
  orders:
    sort: Order these by how much pizza you get. The sizes are diameters.
    answer: [Two of 20 cm, One of 30 cm, Three of 20 cm, One of 40 cm]
    ends: [Least, Most]
    hint: Square each radius and multiply by the number of pizzas. You can leave out π.
    why: Leaving out π, the areas are 2 × 100 = 200, then 225, then 3 × 100 = 300, then 400. Even a 30 cm pizza beats two of 20 cm.
  crust:
    estimate: A pizza has a radius of 10 cm, but the topping reaches only 7 cm from the centre. What percentage of the pizza is bare crust?
    answer: 51
    unit: '%'
    tolerance: 0.04
    hint: Compare the area of the topping's circle with the area of the whole.
    why: The topping covers π × 49 out of π × 100, or 49%. The other 51% is crust. A ring near the edge holds far more than it seems to.
