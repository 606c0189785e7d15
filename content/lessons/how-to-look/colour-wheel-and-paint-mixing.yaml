takeaway: Each paint removes part of white light, so a mixture shows only what both leave, and the colour wheel maps the results.
keywords: [colour wheel, mixing paint, primary colours, secondary colours, hue, green, pigment, muddy colour]
steps:
  where-is-green:
    title: Where does the green come from?
    text: Stir blue paint into yellow, and you get green. Yet no new substance has formed.
    reveal: It was there all along. White light holds every colour, and each paint **soaks up** some. Green is the part that both of these paints reflect.
    figure:
      alt: White light holds six bands from red to violet. Yellow paint reflects red, orange, yellow and green. Blue paint reflects green, blue and violet. The mixture reflects only green.
      caption: Simplified. Real paints absorb by degrees.
      drawing:
        height: 172
        let:
          bands: ['#E0352B', '#F5861F', '#FBD821', '#3AA655', '#2467C4', '#7140A5']
          names: [White light, Yellow paint, Blue paint, Both mixed]
          firstIndexes: [0, 0, 3, 3]
          lastIndexes: [5, 3, 5, 3]
        svg: |
          <repeat n=4 as=row><text x=4 y={22 + row*43} anchor=start bold>{names[row]}</text>
            <repeat n=6><rect x={98 + i*37} y={6 + row*43} w=34 h=32 rx=5 fill="{i >= firstIndexes[row] and i <= lastIndexes[row] ? bands[i] : 'surface'}"/><path if="i < firstIndexes[row] or i > lastIndexes[row]" d="M{110 + i*37} {17 + row*43} l10 10 m0 -10 l-10 10" color=muted sw=1.5/></repeat>
          </repeat>
  add-red:
    tap: A mixed green paint reflects little but green light. You stir in a red paint, which soaks up green. What do you get?
    answer: A dark, muddy colour
    wrong:
      A bright yellow: Red and green lights make yellow on a screen. Paints take light away.
      Something close to white: Each extra paint absorbs more, so the mixture cannot get lighter than both.
      A more vivid green: The red removes the very light that made it green.
    hint: What is left for the mixture to reflect?
    why: Almost every part of the light is now absorbed by something. This is why mixing everything in the paintbox gives sludge.
  wheel:
    text: Painters map their mixtures on a wheel. Red, yellow and blue are the traditional **primaries**. Between each pair lies the **secondary** that they make, which is orange, green or violet. Unequal amounts give the steps in between. Go round and read the recipes.
    figure:
      alt: A wheel of twelve colours, with yellow, red and blue equally spaced. Each of the three steps between two primaries swaps one of four blobs of paint from the first primary to the second.
      caption: Example recipes. Real paints differ in strength.
      drawing:
        height: 244
        sliders:
          position: { label: Colour, stages: [Yellow, Yellow-orange, Orange, Red-orange, Red, Red-violet, Violet, Blue-violet, Blue, Blue-green, Green, Yellow-green], value: 2 }
        let:
          colors: ['#FBD821', '#F9AE1C', '#F5861F', '#EC5B24', '#DC2B2B', '#AD2A72', '#7140A5', '#4A4BB0', '#2467C4', '#1A9195', '#3AA655', '#9BC53A']
        svg: |
          <repeat n=12><path transform="translate(160 130) rotate({i*30})" d="M-25 -101 A104 104 0 0 1 25 -101 L15.5 -64 A66 66 0 0 0 -15.5 -64Z" fill={colors[i]}/></repeat>
          <g bold><text x=160 y=12>Yellow</text><text x=274 y=192>Red</text><text x=44 y=192>Blue</text></g>
          <path transform="translate(160 130) rotate({position*30})" d="M-9 -47 L0 -62 L9 -47Z" fill=ink/>
          <repeat n=4><circle cx={145 + (i%2)*30} cy={115 + floor(i/2)*30} r=13 fill="{colors[(floor(position/4)*4 + (i < 4 - position%4 ? 0 : 4))%12]}"/></repeat>
  mural-batch:
    estimate: Find blue-green on this wheel. Following its recipe, how much blue paint goes into a 600 ml batch for a mural?
    figure: wheel
    answer: 450
    unit: ml
    tolerance: 0.03
    hint: Count what share of the four blobs is blue.
    why: Three parts in four are blue, which is 450 ml, with 150 ml of yellow. A mixture lands nearer on the wheel to the paint that dominates it.
  drop-by-drop:
    sort: You add red paint to a pot of yellow, one drop at a time. Order the colours that you pass through.
    answer: [Lemon, Golden egg yolk, Tangerine, Ripe tomato]
    ends: [No red, Most red]
    hint: Travel round the wheel from one primary towards the other.
    why: The mixture moves steadily from yellow through orange towards red. Painters add the darker paint to the lighter, since a little of it goes a long way.
  three-dials:
    text: A colour's place round the wheel is its **hue**. You can also change it in two other ways. White or black shifts its **value**, making it lighter or darker. Grey lowers its **saturation**, making it duller. Brown is missing from the wheel because it is simply a dark orange.
    figure:
      alt: Three strips start from the same orange. Adding white leads to peach, adding black leads to brown, and adding grey leads to a dull beige.
      drawing:
        height: 136
        let: { names: [Add white, Add black, Add grey], targets: [255, 0, 160] }
        svg: |
          <repeat n=3 as=row><text x=4 y={23 + row*45} anchor=start bold>{names[row]}</text>
            <repeat n=5><rect x={86 + i*46} y={4 + row*45} w=46 h=38 fill="{rgb(lerp(245, targets[row], i*0.18), lerp(134, targets[row], i*0.18), lerp(31, targets[row], i*0.18))}"/></repeat>
          </repeat>
  recipes:
    match: You have only red, yellow, blue, black and white. Match each colour to its recipe.
    answer:
      Lilac: Red, blue and white
      Chocolate: Red, yellow and black
      Pale mint: Blue, yellow and white
      Peach: Red, yellow and white
    hint: Find the hue first, then decide whether it has been lightened or darkened.
    why: Lilac is a light violet and mint a light green. Peach and chocolate share one hue, orange, and differ mainly in value.
  better-primaries:
    title: Why is there no red ink in a printer?
    icon: printer
    text: Most colour printers use cyan, magenta and yellow, plus black.
    reveal: Each of those three absorbs only about a third of the spectrum, so their mixtures stay brighter. Red, yellow and blue are a handy tradition. No three paints can mix every colour.
  keep-it-bright:
    gap: A painter's violets keep turning out dull. For a more vivid one, she should mix ___.
    answer: fewer different paints
    wrong: [in a little yellow, in some black, for a much longer time]
    hint: What does every added paint do to the light?
    why: Mixing only ever takes light away. Two paints that lie close together on the wheel, such as a pinkish red and a purplish blue, leave the most behind.
