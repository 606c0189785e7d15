takeaway: A converging lens gathers the rays from each point of an object back to one point, building an upside-down image whose place depends on the object's distance.
keywords: [lens, focus, focal length, camera, magnifying glass, image, eye, projector]
steps:
  window:
    title: A window on a sheet of paper
    text: Hold paper up facing a window and you see no picture, because every spot on it gets light from the whole view. Now hold a magnifying glass a few centimetres in front of the paper. What appears?
    reveal: A tiny, full-colour, moving picture of the window, **upside down**.
    icon: magnifying-glass-tilted-left
  focus:
    text: The glass slopes more towards its rim, so outer rays are bent more. Rays from one distant point arrive parallel, and all meet at the **focus**. Its distance from the lens is the **focal length**. Make the lens fatter and it bends the light harder.
    figure:
      alt: Five parallel rays pass through a lens and cross at one point. The more the lens bulges, the closer that point is.
      drawing:
        height: 186
        sliders:
          thickness: { label: Lens thickness, min: 6, max: 16, step: 1, value: 8, unit: mm }
        let: { focal: 1200/thickness }
        svg: |
          <path d="M84 14Q{84-2.4*thickness} 78 84 142Q{84+2.4*thickness} 78 84 14Z" color=blue/>
          <repeat n=5><path d="M8 {34+22*i}H84L{84+1.14*focal} {78-0.14*(22*i-44)}" color=orange/></repeat>
          <circle cx={84+focal} cy=78 r=4.5 fill=ink/><text x={88+focal} y=52 bold halo>Focus</text>
          <arrow from=84,154 to={84+focal},154 both sw=1.5 color=purple/><text x={84+focal/2} y=172 color=purple bold>Focal length</text>
  lighthouse:
    tap: Light can follow the same path in either direction. A lighthouse has a small, bright lamp exactly at the focus of a lens. What leaves the far side?
    figure: focus
    answer: A straight beam of parallel rays
    wrong:
      Rays that meet at one point: The lens bends them just enough to stop them spreading, and no more.
      Rays that spread even wider: This lens bends rays inwards, whichever side they come from.
    hint: Read the diagram from right to left.
    why: Parallel rays end up at the focus, so rays from the focus end up parallel. The beam hardly spreads, and can be seen far out at sea.
  rays:
    text: To locate an image, follow two rays from the tip of a flame. One passes straight through the centre of the lens. The other arrives level and is bent through the focus. Where they cross, all the rest cross too. Move the candle and watch its image.
    figure:
      alt: Rays from a candle pass through a lens of focal length 10 centimetres and form an inverted image. With the candle at 30 centimetres, the image is half size at 15. With the candle at 15, it is double size at 30.
      caption: The dot is the focus, 10 cm from the lens.
      drawing:
        height: 180
        sliders:
          distance: { label: Candle to lens, min: 15, max: 30, step: 1, value: 26, unit: cm }
        let: { imageDistance: 10*distance/(distance-10), scale: 10/(distance-10), objectX: 160-4.6*distance, imageX: 160+4.6*imageDistance }
        readouts: { Lens to image: '{fixed(imageDistance, 1)} cm', Image size: '× {fixed(scale, 2)}' }
        svg: |
          <path d="M4 76H316" color=line sw=1.5/>
          <path d="M160 10Q140 76 160 142Q180 76 160 10Z" color=blue/><circle cx=206 cy=76 r=4 fill=ink/>
          <g transform="translate({objectX} 76)"><rect x=-5 y=-28 w=10 h=28 rx=1.5 fill=red-mid/><path d="M0 -46Q11 -31 0 -29Q-11 -31 0 -46Z" fill=yellow-mid/></g>
          <g transform="translate({imageX} 76) scale({-scale})"><rect x=-5 y=-28 w=10 h=28 rx=1.5 fill=red-mid/><path d="M0 -46Q11 -31 0 -29Q-11 -31 0 -46Z" fill=yellow-mid/></g>
          <path d="M{objectX} 30H160L{imageX} {76+46*scale}" color=orange/><path d="M{objectX} 30L{imageX} {76+46*scale}" color=teal/>
  life-size:
    estimate: A lens has a focal length of 10 cm. How far from it must a candle stand for its image to be exactly life-size?
    figure: rays
    answer: 20
    unit: cm
    tolerance: 0.04
    hint: Look for the setting at which the picture is the same on both sides.
    why: At 20 cm, twice the focal length, the image is also 20 cm from the lens. Equal distances give equal sizes.
  camera:
    sort: A camera focuses by moving its lens. Order these subjects by how far the lens must be from the sensor.
    answer: [Kilimanjaro on the horizon, A giraffe across the road, A friend across the table, A beetle almost touching the camera]
    ends: [Lens nearest the sensor, Lens farthest out]
    hint: Rays from a nearby point are spreading more when they reach the lens.
    why: The closer the subject, the farther behind the lens its rays meet. Your eye cannot move its lens that way, so it makes the lens fatter instead.
  size:
    text: The ray through the centre goes straight on, so it draws two triangles of the same shape, one on each side. An image that is three times as far from the lens as its object is also three times as tall.
    formula: \frac{\text{image height}}{\text{object height}} = \frac{\text{image distance}}{\text{object distance}}
    spoken: image height over object height equals image distance over object distance
  projector:
    gap: In a projector, a picture 2 cm tall sits 5 cm from the lens. On a screen 400 cm from the lens, its image is ___ cm tall.
    answer: 160
    hint: How many times farther from the lens is the screen than the picture?
    why: 400 ÷ 5 = 80, and 80 × 2 cm = 160 cm. The small picture has to be upside down for the audience to see it upright.
  half-covered:
    tap: A lens casts a sharp image of a candle on a wall. You cover the top half of the lens with card. What happens to the image?
    answer: All of it stays, but dimmer
    wrong:
      Its top half disappears: Each point of the candle sends rays through every part of the lens.
      Its bottom half disappears: The image is inverted, but no half of the lens belongs to one half of it.
      It shrinks to half its height: The size depends on the distances, which have not changed.
    hint: Can light from the flame's tip still get through? Can light from the base?
    why: The uncovered half still gathers rays from every point and sends them to the same places. There is just half as much light. Your pupil narrows without cropping your view for the same reason.
  retina:
    text: Each of your eyes is doing this now. Its curved front and its lens cast these words, upside down, on the retina at the back. Nothing needs to turn the picture over. Your brain simply treats light on the bottom of the retina as coming from above.
    icon: eye
