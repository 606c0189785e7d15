takeaway: The success of science suggests that its unseen entities are real, its discarded theories suggest caution, and selective realism tries to respect both.
keywords: [scientific realism, anti-realism, electrons, no miracles, pessimistic induction, unobservable, ether, instrumentalism, is science true]
steps:
  track:
    title: Has anyone seen an electron?
    text: In a cloud chamber, a thin curling trail appears, and a physicist says, "There goes an electron." What you actually see is a line of droplets. **Scientific realists** believe that our best theories are roughly true, even about what cannot be observed. Should you believe in the electron, or only in the droplets?
    figure:
      alt: In a dark round chamber, a trail of tiny droplets curls into a tightening spiral.
      drawing:
        height: 180
        svg: |
          <circle cx=160 cy=90 r=85 fill=#1B2240 stroke=grey-mid sw=6/><repeat n=110><circle cx={166 + 76*exp(-i/62)*cos(3 + i*0.06 + i^2*0.0005) + noise(i)*2} cy={92 + 76*exp(-i/62)*sin(3 + i*0.06 + i^2*0.0005) + noise(i+200)*2} r={0.7 + noise(i+99)} fill=white/></repeat>
  miracle:
    icon: sparkles
    text: The realist's main argument is that success would otherwise be a **miracle**. Fresnel's wave theory of light implied, absurdly, that the shadow of a small disc has a bright spot at its centre. Someone looked, and there it was. How could a theory that was quite wrong get that right?
  best-evidence:
    tap: Which success gives the strongest reason to think that a theory is true, and not merely useful?
    answer: It predicts a surprising effect that nobody had seen
    wrong:
      It fits the data that it was adjusted to fit: A false theory can do that, given enough dials.
      It has been taught for many centuries: So was the Earth-centred universe.
    hint: Which would be hardest to explain if the theory were false?
    why: Novel prediction cannot be put down to tailoring. Realists rest their case on theories that have achieved it.
  graveyard:
    text: But Fresnel believed that light is a vibration in an elastic **ether**, and there is no such thing. Larry Laudan listed many successful theories whose central entities were later dropped. By this **pessimistic induction**, ours will go the same way. Step through the history of light.
    figure:
      alt: A beam strikes glass and partly reflects. It is pictured as ripples in ether in the 1820s, as electric and magnetic fields in the 1870s, and as photons today. The predicted reflection is 4% each time.
      caption: The figure of 4% is for light striking ordinary glass head-on.
      drawing:
        height: 160
        sliders:
          era: { label: Era, stages: [1820s, 1870s, Today] }
        let: { names: [Vibrations of an elastic ether, Electric and magnetic fields, Photons] }
        readouts: { Predicted reflection: 4% }
        svg: |
          <rect x=246 y=30 w=60 h=122 rx=4 color=blue/><text x=276 y=92 color=blue bold>Glass</text><text x=124 y=14 bold>{names[era]}</text><arrow from=240,140 to=190,140 color=orange sw=1.5/><text x=152 y=140 size=12 color=orange>reflected</text><g if="era == 0"><repeat n=24><repeat n=5 as=j><circle cx={12 + i*9.8} cy={52 + j*13 + 11*sin(i*0.7)} r=2.4 fill=purple-mid/></repeat></repeat></g><g if="era == 1"><path d="M10 78 H242" color=muted sw=1/><repeat n=36><path d="M{16 + i*6.2} 78 v{-34*sin(i*0.36)}" color=red sw=1.5/><path d="M{16 + i*6.2} 78 l{-13*sin(i*0.36)} {17*sin(i*0.36)}" color=teal sw=1.5/></repeat></g><g if="era == 2"><repeat n=5><curve x="12 + i*44 + 48*t" y="62 + (i % 2)*34 + 14*sin(t*25)*sin(t*pi)^2" color=orange/></repeat></g>
  what-lasts:
    gap: Step through the three eras. What survives each change of theory is the ___.
    figure: graveyard
    answer: mathematics of reflection
    wrong: [account of what light is, belief in an ether]
    hint: Compare the picture with the read-out.
    why: Fresnel's equations are still in the textbooks. John Worrall concluded that science captures the world's structure, even when it mistakes the nature of things. This is structural realism.
  fresnel:
    estimate: Fresnel derived this formula from his false picture of the ether, and it still works. What percentage of light is reflected head-on by diamond, for which n = 2.4?
    formula: R = \left(\frac{n-1}{n+1}\right)^2
    spoken: The reflected fraction R equals the difference n minus one, over the sum n plus one, all squared
    answer: 17
    unit: '%'
    tolerance: 0.05
    hint: Work out the fraction, square it and convert it to a percentage.
    why: (1.4 ÷ 3.4)² is about 0.17. The realist says that the ether was an idle part of the theory. The critic asks whether anyone could have said so at the time.
  empiricism:
    icon: microscope
    text: Bas van Fraassen recommends believing only that a theory is **empirically adequate**, right about what is observable. Its success is no miracle, since unsuccessful theories were discarded. Ian Hacking replied from the laboratory. Physicists spray electrons as tools to study other things, and it is hard to doubt what you are using.
  observable:
    tap: For van Fraassen, something is observable if a suitably placed person could perceive it unaided. Which of these qualifies?
    answer: A moon of Jupiter
    wrong:
      A virus on your hand: However close you get, you need an instrument.
      An electron in a cloud chamber: You would see its trail, as with a distant jet, but could never see the thing itself.
    hint: Imagine that you could travel anywhere.
    why: An astronaut could look at it directly. Realists object that the limits of human eyes are an odd place to draw the limits of belief.
  commitment:
    sort: Order these attitudes to electron theory by how much they claim.
    answer: [It has fitted the observations made so far, 'It fits everything observable, past and future', Its equations also mirror a hidden structure, It also tells us what the hidden things are]
    ends: [Least, Most]
    hint: Each should include the one before.
    why: Even van Fraassen, at the second step, goes beyond the evidence. The dispute is over how much risk is worth taking for how much explanation.
  converge:
    text: One case persuaded many doubters. Around 1900, some leading scientists still treated atoms as a convenient fiction. Then Jean Perrin compared thirteen ways of counting them, drawn from such unrelated things as jiggling grains, radioactivity and the blue of the sky. All gave nearly the same number.
    figure:
      alt: Four different phenomena all point to one value, roughly 6 to 7 times ten to the 23 molecules in a mole.
      drawing:
        height: 170
        let: { names: [Jiggling grains, Radioactivity, Blue of the sky, Glow of hot bodies] }
        svg: |
          <repeat n=4><box x={76 + (i % 2)*168} y={20 + floor(i/2)*130} w=140 color=grey>{names[i]}</box><arrow from={84 + (i % 2)*152},{38 + floor(i/2)*94} to={112 + (i % 2)*96},{60 + floor(i/2)*50} color=teal/></repeat><box x=160 y=85 w=190 color=teal bold>Roughly 6 to 7 × 10²³<br/>molecules in a mole</box>
  arguments:
    match: Match each remark to the argument that it makes.
    answer:
      So many methods could not agree by coincidence: No miracles
      They were just as sure about the ether: Pessimistic induction
      Of course the survivors fit, for we dropped the rest: Success by selection
      We build tools out of them: Reality through use
    hint: Two of these support realism, and two resist it.
    why: You need not give one verdict on all of science. Many philosophers are realists about atoms, and wait and see about the frontier.
