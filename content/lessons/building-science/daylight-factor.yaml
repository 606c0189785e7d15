takeaway: The daylight factor is indoor light as a share of the light under an overcast sky, and it depends on how much sky each spot can see.
keywords: [daylight, daylight factor, window, lux, natural light, skylight, room depth, overcast, ceiling height]
steps:
  two-per-cent:
    title: How much gets in?
    icon: cloud
    text: On a grey day, you are reading comfortably a few steps from a window, with the lamps off. What share of the outdoor light is reaching your page?
    reveal: Probably about **2 or 3%**. Your eyes adapt so well that you hardly notice the other 97% is missing.
  define:
    text: Light on a surface is measured in lux, and desk work needs about 300. The sky changes by the minute, but under thick cloud the indoor level rises and falls in step with it. Their ratio, the **daylight factor**, is a property of the building alone.
    formula: DF = \frac{E_{\text{indoors}}}{E_{\text{outdoors}}} \times 100\%
    spoken: the daylight factor is indoor over outdoor illuminance, as a percentage
  dusk:
    estimate: A desk gets 400 lux when the overcast sky gives 10,000 lux outdoors. At what outdoor level does the desk drop to 300 lux?
    answer: 7500
    unit: lux
    tolerance: 0.02
    hint: The ratio stays fixed.
    why: Its daylight factor is 4%, and 300 ÷ 0.04 = 7,500 lux. With local weather records, that tells you how many hours a year the lamps will be on.
  depth:
    text: A desk is lit mainly by the patch of sky that it can see. Further from the window, that patch shrinks, and its light arrives at a more glancing angle. Both effects compound, so daylight dies away fast. It is the **top** of the window that reaches deepest.
    figure:
      alt: A slice through a room 9 m deep above a curve of daylight factor, which falls steeply away from the window. Raising the top of the window pushes the 2% point further in.
      caption: A simplified model of a wide, unobstructed window.
      drawing:
        height: 246
        sliders:
          head: { label: Top of window, min: 1.5, max: 3.5, step: 0.25, value: 2, unit: m }
        let: { reach: 2.93*(head - 0.8) }
        readouts: { Above 2% for: '{fixed(reach, 1)} m' }
        svg: |
          <rect x=40 y=8 w=270 h=112 fill=surface stroke=grey-mid sw=5/><repeat n=4><path d="M{62+i*64} 118V96h36v22" color=brown/></repeat>
          <path d="M40 136V222H310" color=muted sw=1.2/><path d="M40 206H310" color=muted dashed sw=1/><g size=12 color=muted><text x=22 y=206>2%</text><text x=19 y=142>10%</text><repeat n=4><text x={100+i*60} y=235>{2+2*i} m</text></repeat></g>
          <path d="M40 {120-30*head}L{40+30*reach} 96H40Z" fill=yellow-mid opacity=0.6/><path d="M40 96V{120-30*head}" fill=none stroke=blue-mid sw=6 stroke-linecap=butt/>
          <curve x="40+30*t" y="222-8*(0.5+28*(1-t/hypot(t,head-0.8)))" from={0.88*(head-0.8)} to=9 color=orange sw=2.5/><circle cx={40+30*reach} cy=206 r=5 fill=orange/>
  classroom:
    gap: A classroom needs a daylight factor of 2% on desks 7 m from the window. The top of the glass must be about ___ m above the floor.
    figure: depth
    answer: 3.25
    wrong: [1.75, 2.25, 2.75]
    hint: Raise the window until the point passes that depth.
    why: Useful daylight reaches roughly twice the height of the window's top. That is why schools and mills built before electric light have such high ceilings.
  average:
    text: For a whole room, balance the light coming in against the light absorbed. Pale surfaces let each ray bounce several times, which gives the factor 1 − R². As a guide, an average under 2% looks gloomy, and over 5% rarely needs lamps by day.
    formula: \overline{DF} = \frac{T\, W\, \theta}{A\,(1 - R^2)}\ \%
    symbols: { T: transmittance of the glass, W: glass area, θ: angle of visible sky in degrees, A: area of all room surfaces, R: their mean reflectance }
    spoken: the average daylight factor, in per cent, is T W theta over the product of A and the difference one minus R squared
  room:
    estimate: A room has 100 m² of surfaces with a mean reflectance of 0.5. Its 4 m² of glass transmits 0.75, and sees 70° of sky. Find the average daylight factor.
    formula: average
    answer: 2.8
    unit: "%"
    tolerance: 0.04
    hint: The formula gives a percentage directly.
    why: 0.75 × 4 × 70 = 210, and 210 ÷ 75 = 2.8%.
  changes:
    match: A room has R = 0.5 and θ = 70°. Match each change to its effect on the average daylight.
    formula: average
    answer:
      A new tower cuts θ to 35°: Down 50%
      Dark paint lowers R to 0.2: Down 22%
      The window grows from 5 to 6 m²: Up 20%
      White paint raises R to 0.7: Up 47%
    hint: Turn each into a multiplier.
    why: They multiply it by 0.5, 0.78, 1.2 and 1.47. Paint can do more than extra glass, and loses no heat.
  rotate:
    tap: A freestanding house is turned so that a north-facing room faces south. What happens to that room's daylight factor?
    answer: It is unchanged
    wrong:
      It roughly doubles: The room may get more sunshine, but this measure assumes that there is none.
      It depends on the hemisphere: A fully overcast sky looks the same in every compass direction, anywhere.
    hint: Under what kind of sky is it defined?
    why: The daylight factor tests the dullest case, and is blind to sun and glare. In sunny climates, designers simulate a whole year of real skies instead.
