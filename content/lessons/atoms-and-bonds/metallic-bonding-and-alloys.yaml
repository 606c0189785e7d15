takeaway: A shared sea of electrons lets a metal's layers slide without breaking, and atoms of another size make that sliding harder.
keywords: [metal, metallic bond, alloy, bronze, steel, gold, malleable, conductor, carat]
steps:
  hammer:
    title: Two crystals, one hammer
    icon: hammer
    text: Hit a grain of salt and you get powder. Hit a grain of gold and it spreads. Goldbeaters in Kanazawa, Japan, keep going until the leaf is only a few hundred atoms thick, and still it holds together. What sort of bond survives that?
  sea:
    text: Metal atoms hold their outer electrons loosely, and pool them. What remains is a stack of positive ions in a **sea of electrons**, which attracts them all. This **metallic bond** has no fixed partners. Slide the top rows along by one whole ion.
    figure:
      alt: Four rows of identical positive ions with small electrons scattered between them. A slider pushes the top two rows along by up to one ion.
      drawing:
        height: 156
        sliders:
          shift: { label: Push, min: 0, max: 1, step: 0.1, value: 0 }
        svg: |
          <defs><g id=rows><rect x=-20 y=-18 w=228 h=68 rx=16 fill=blue-soft/><repeat n=12><g transform="translate({i%6*34 + floor(i/6)*17} {floor(i/6)*31})"><circle r=12 fill=yellow-mid/><path d="M-4 0h8M0 -4v8" stroke=black sw=1.6 fill=none/><circle cx={15 + noise(i)*3} cy={noise(i + 20)*24 - 12} r=2.8 fill=blue/></g></repeat></g></defs>
          <use href=#rows transform="translate(68 94)"/>
          <use href=#rows transform="translate({68 + 34*shift} {32 - 3*sin(pi*shift)})"/>
          <arrow from={6 + 34*shift},46 to={42 + 34*shift},46 sw=4 color=orange/>
  after-slip:
    tap: One layer of a metal slips along by a whole ion. How well is it bonded afterwards?
    figure: sea
    answer: Just as well as before
    wrong:
      Weakly, as it has left its partners: The ions have no special partners. They are all held by the same shared electrons.
      Not at all, as like charges now meet: That happens in salt. Here, electrons still lie between the ions.
    hint: Compare an ion's surroundings before and after the push.
    why: Every ion again sits among identical ions in the same electron sea. The metal has changed shape and lost none of its bonding.
  glue:
    sort: More pooled electrons per atom make a stronger metallic bond. Order these neighbouring metals by boiling point.
    answer: ["Sodium (2, 8, 1)", "Magnesium (2, 8, 2)", "Aluminium (2, 8, 3)"]
    ends: [Lowest, Highest]
    hint: Each atom contributes its outer shell to the sea.
    why: They pool one, two and three electrons, and boil at about 880, 1,090 and 2,500 °C. Sodium is soft enough to cut with a table knife.
  soft-plus-soft:
    text: Easy sliding makes pure metals poor tools. Copper is soft, and tin is softer still. What do you get if you melt a little tin into copper?
    reveal: "**Bronze**, which is much harder than either. A metal blended with another element is an **alloy**."
  bumps:
    text: Tin atoms are bigger than copper atoms. They buckle the neat rows, so that one layer snags on the next. In steel, small carbon atoms wedged among the iron have a similar effect.
    figure:
      alt: Pure copper has straight rows with a clear line along which they can slip. In bronze, larger tin atoms interrupt that line.
      drawing:
        height: 164
        svg: |
          <repeat n=24><circle cx={20 + i%6*22 + floor(i/6)%2*11} cy={30 + floor(i/6)*21} r=10.5 fill=orange-mid/></repeat>
          <path d="M4 61.5H156" color=blue sw=2.5/>
          <repeat n=24><circle cx="{180 + i%6*22.5 + floor(i/6)%2*11}" cy="{30 + floor(i/6)*21 + (i%6 == 1 or i%6 == 4 ? 4 : 1.5)*sign(floor(i/6) - (i%6 < 3 ? 1 : 2))}" r="{i == 7 or i == 16 ? 14.5 : 10}" fill="{i == 7 or i == 16 ? 'grey-mid' : 'orange-mid'}"/></repeat>
          <path d="M168 62H194Q214 76 234 63H250Q270 47 290 61H316" color=blue sw=2.5/>
          <text x=80 y=136><b>Copper</b><br/>a smooth track</text><text x=242 y=136><b>Bronze</b><br/>a bumpy one</text>
  carats:
    estimate: Pure gold is 24 carat, meaning 24 parts gold in 24 by mass. How much other metal has been blended into an 18-carat ring of mass 8 g?
    answer: 2
    unit: g
    tolerance: 0.03
    hint: How many of the parts are not gold?
    why: Six parts in 24 is a quarter, and a quarter of 8 g is 2 g. It is usually copper and silver.
  prongs:
    tap: Thin metal claws hold a gem in a ring, and must not bend open. Which metal is best for them?
    answer: Gold mixed with some copper
    wrong:
      The purest gold that can be bought: Purity gives smooth layers, which slide most easily of all.
      Pure copper: Its atoms are all one size, so it bends easily too.
    hint: Bending is layers of atoms sliding.
    why: Copper atoms are smaller than gold atoms. A misfit of either kind distorts the layers and stiffens the metal.
  explain:
    match: Match each fact about metals to its cause.
    answer:
      Copper wire carries a current: Pooled electrons can drift along
      Aluminium rolls out into foil: Layers slip and stay bonded
      Brass is harder than copper: Misfit atoms snag the layers
      Tungsten stays solid when white-hot: Its metallic bond is very strong
    hint: For each fact, ask what is moving or being kept from moving.
    why: Current is moving electrons, and shaping is moving layers. Hardness resists the sliding of layers, while a high melting point resists ions shaking loose.
