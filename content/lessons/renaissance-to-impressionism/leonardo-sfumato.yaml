takeaway: Leonardo replaced outlines with gradual shadow, called sfumato, which leaves an expression for the viewer to complete.
keywords: [Mona Lisa, Leonardo da Vinci, sfumato, smile, soft edges, portrait, Renaissance, shading]
steps:
  no-outlines:
    title: Find the line around your nose
    icon: framed-picture
    text: Look in a mirror. Where is the line that separates your nose from your cheek, or the corner of your mouth from the skin beside it?
    reveal: There is **none**. There are only surfaces turning into shadow. Leonardo da Vinci advised painters to blend light and shade without strokes or borders, like smoke.
  soften:
    text: The effect is called **sfumato**, from the Italian for smoke. Painters such as Botticelli drew features with a fine, wiry contour. In the *Mona Lisa*, begun about 1503, the corners of the mouth dissolve into the shadows of the cheeks. Soften this mouth, whose line is quite level.
    figure:
      alt: A nose and a level mouth drawn with sharp outlines. With the slider, the outlines fade and soft shadows spread from the corners of the mouth into the cheeks.
      caption: A demonstration, not a copy. The lips never move.
      drawing:
        height: 190
        sliders:
          softness: { label: Sfumato, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <defs><radialGradient id=shadow><stop offset=0 stop-color=#5a3616 stop-opacity=0.7/><stop offset=0.45 stop-color=#5a3616 stop-opacity=0.3/><stop offset=1 stop-color=#5a3616 stop-opacity=0/></radialGradient><radialGradient id=edge><stop offset=0.62 stop-color=#2a2216 stop-opacity=0/><stop offset=0.86 stop-color=#2a2216 stop-opacity=0.35/><stop offset=1 stop-color=#2a2216/></radialGradient></defs>
          <rect x=0 y=0 w=320 h=190 fill=#2a2216/><ellipse cx=160 cy=30 rx=112 ry=150 fill=#dcb474/>
          <path d="M120 104Q146 92 160 97Q174 92 200 104Q160 126 120 104Z" fill=#b9784c opacity={1-softness*0.005}/>
          <g opacity={1-softness/100} fill=none stroke=#4a2c14 sw=1.6><path d="M120 104Q146 92 160 97Q174 92 200 104Q160 126 120 104H200M149 0L146 40Q132 54 144 60Q152 58 160 65Q168 58 176 60Q188 54 174 40L171 0"/></g>
          <g opacity={softness/100}><ellipse cx=160 cy=30 rx=113 ry=151 fill="url(#edge)"/><g fill="url(#shadow)">
            <ellipse cx=160 cy=104 rx=54 ry=4/><ellipse cx=160 cy=103 rx=46 ry=7/><ellipse cx=160 cy=125 rx=30 ry=9/><ellipse cx=162 cy=64 rx=28 ry=9/><ellipse cx=147 cy=58 rx=8 ry=5/><ellipse cx=174 cy=58 rx=8 ry=5/><ellipse cx=178 cy=24 rx=13 ry=46 opacity=0.6/>
            <ellipse cx=117 cy=100 rx=15 ry=10 transform="rotate(35 117 100)"/><ellipse cx=204 cy=98 rx=18 ry=11 transform="rotate(-40 204 98)"/><ellipse cx=214 cy=86 rx=32 ry=22 opacity=0.35/><ellipse cx=108 cy=88 rx=28 ry=20 opacity=0.25/></g></g>
  why-smile:
    tap: With full sfumato, this mouth seems about to smile, although the lips have not moved. Why?
    figure: { from: soften, alt: "A nose and mouth, with a slider that changes outlines into soft shading. The shading spreads up and outwards from the ends of the lips." }
    answer: Cheek shadows can be read as its corners
    wrong:
      The lips have a much brighter colour: If anything, they have faded.
      More fine detail has been added: Detail has been taken away. You can no longer see where the mouth ends.
    hint: Try to point to the exact end of the mouth.
    why: With no outline to settle it, you may take the rising shadows as part of the mouth, or not. The expression seems to change as you look.
  side-vision:
    text: Your eyes may add to the effect. Only the centre of your gaze sees fine detail, and the rest sees broad patches. One proposal is that the smile lives in the broad shadows, while the sharp detail of the lips is nearly neutral.
  where-to-look:
    gap: Suppose the Mona Lisa's smile lies in broad shadows, which dominate away from the centre of your gaze. It should seem weakest when you stare at her ___.
    answer: lips
    wrong: [eyes, hands, hair]
    hint: When does fine detail take over from the shadows?
    why: Look straight at the mouth and you see how little it curves. Many visitors report that the smile returns when they look away.
  veils:
    text: No brush marks show on her face. X-ray measurements suggest that Leonardo built the shadows from many films of faintly tinted oil, some just 2 micrometres thick. The deeper the shadow, the more films. He kept the portrait for years and never delivered it.
    figure:
      alt: A slice through paint. Thin brown films are stacked like a staircase on a pale layer, and the strip above shows the smooth darkening that results.
      drawing:
        height: 150
        svg: |
          <text x=16 y=10 anchor=start color=muted>What you see</text><rect x=16 y=22 w=288 h=32 fill=#e6c48c/><repeat n=14><rect x={52+i*18} y=22 w={252-i*18} h=32 fill=#3d2410 opacity=0.1/><rect x={52+i*18} y={120-i*3.5} w={252-i*18} h=2.8 fill=#96683a/></repeat>
          <text x=16 y=80 anchor=start color=muted>The layers</text><rect x=16 y=124 w=288 h=22 fill=#e6c48c/><text x=160 y=135 color=black size=12>Pale flesh paint</text>
  film-count:
    estimate: A deep shadow is 30 micrometres thick. Suppose that each film was 2 micrometres and needed a week to dry. How long did the shadow take?
    answer: 15
    unit: weeks
    tolerance: 0.05
    hint: Find the number of films.
    why: Fifteen films take 15 weeks, and together are thinner than a hair. Fast-drying egg tempera could not be blended like this.
  edges:
    sort: Order these ways of painting a jaw from the hardest edge to the softest.
    answer: [A black outline around flat colour, A fine brown contour with light shading, "No contour, but a clear step from light to dark", Cheek fading into neck with no visible border]
    ends: [Hardest, Softest]
    hint: How exactly could you trace each one?
    why: A hard edge states a shape, and a soft one suggests it. Smoky edges in an Italian painting usually mean a date after about 1490.
