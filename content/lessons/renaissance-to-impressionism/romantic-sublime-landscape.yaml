takeaway: Romantic painters used tiny figures, vast emptiness and obscurity to evoke the sublime, the thrill of facing something overwhelming from safety.
keywords: [Romanticism, sublime, landscape, Friedrich, Turner, storm, awe, Monk by the Sea]
steps:
  cliff:
    title: Why do we go to watch storms?
    icon: cloud-with-lightning
    text: A rose garden is pleasant. A storm at sea, watched from a cliff, is frightening, and people love it. In 1757 Edmund Burke separated the two feelings. Small, smooth, clear things are **beautiful**. Vast, dark, powerful things are **sublime**, provided that we are not really in danger.
  which-feeling:
    match: Match each experience to the feeling that Burke would expect.
    answer:
      A lamb in a sunny orchard: The beautiful
      An avalanche seen across a valley: The sublime
      An avalanche coming straight at you: Plain terror
    hint: Ask whether it is overwhelming, and then whether you are safe.
    why: The sublime needs both threat and distance. A painting supplies the distance automatically.
  monk:
    text: Older landscapes usually framed the view with trees and gave the eye things to visit. In *The Monk by the Sea*, finished in 1810, Caspar David Friedrich removed almost everything. He even painted out the ships that he had first put in. Follow him.
    figure:
      alt: A shore with framing trees, ships and a large figure. In steps, the trees and ships go, the figure shrinks, and the horizon sinks to about a fifth of the way up, under a huge dark sky.
      caption: The last stage is a sketch of Friedrich's composition.
      drawing:
        height: 200
        sliders:
          stage: { label: Change, stages: [A pleasant view, No frame or ships, Tiny figure, Vast dark sky], value: 0 }
        let: { horizon: "stage == 3 ? 156 : 104" }
        svg: |
          <defs><linearGradient id=gloom x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#5f7f9c/><stop offset=0.4 stop-color=#a9b8bd/><stop offset=0.75 stop-color=#4d5f68/><stop offset=1 stop-color=#222e35/></linearGradient></defs>
          <rect x=0 y=0 w=320 h=200 fill=#cfe2ea/><rect if="stage == 3" x=0 y=0 w=320 h=157 fill="url(#gloom)"/>
          <rect x=0 y={horizon} w=320 h={200-horizon} fill="{stage == 3 ? '#131c20' : '#6f9fb0'}"/><path d="M0 182L70 178L116 171L190 179L320 182V200H0Z" fill=#c4bba2/>
          <g if="stage == 0"><repeat n=2><g transform="translate({i*320} 0) scale({1-2*i} 1)"><path d="M20 190Q30 120 22 60" fill=none stroke=#5a4028 sw=9/><g fill=#4f7345><circle cx=14 cy=56 r=38/><circle cx=50 cy=30 r=32/><circle cx=8 cy=10 r=34/></g></g><path transform="translate({180+i*52} {124-i*10})" d="M-14 0H14L9 6H-9ZM0 -2V-30L13 -2ZM-2 -2V-24L-12 -2Z" fill=#f6efdc stroke=#5a4028 sw=1/></repeat></g>
          <g transform="translate(116 176) scale({stage < 2 ? 1 : 0.23})"><path d="M-13 0L-9 -50Q0 -60 9 -50L14 0Z" fill=#3d2c20/><circle cx=0 cy=-62 r=7 fill=#c9a680/></g>
  sky-share:
    estimate: Go to the last stage. Roughly what share of the picture's height is sky?
    figure: monk
    answer: 78
    unit: '%'
    tolerance: 0.12
    hint: See how many strips of land and sea would fit into the whole.
    why: Nearly four fifths is empty air. With nothing in it to measure by, the space could be any size at all.
  from-behind:
    text: Friedrich's people usually turn their backs. We cannot read their faces, so we look where they look and supply the feeling ourselves. This stress on inner experience is central to **Romanticism**, a movement of about 1790 to 1850 that doubted whether reason could explain everything.
  turner:
    text: In Britain, J. M. W. Turner reached the sublime through violence instead of stillness. In his *Snow Storm* of 1842, sea, smoke and cloud whirl around a steamboat, the proud technology of the day. Even the horizon tilts. There is nowhere for the viewer to stand.
    figure:
      alt: Sweeps of grey, brown and white spiral round a small dark boat with a thin mast.
      caption: A sketch of Turner's vortex.
      drawing:
        height: 190
        let: { tones: ['#3a3d38', '#b9bbae', '#6b5a40', '#7f8c8c', '#dcdac8'] }
        svg: |
          <defs><radialGradient id=glow><stop offset=0 stop-color=#f4f0dc/><stop offset=1 stop-color=#62675f/></radialGradient></defs>
          <rect x=0 y=0 w=320 h=190 fill="url(#glow)"/><path d="M0 104Q120 104 180 122T320 146V190H0Z" fill=#2f342f opacity=0.7/>
          <repeat n=70><path transform="translate(160 96) scale(1.45 0.9) rotate({i*47}) scale({0.5+noise(i)*1.1})" d="M50 -30Q84 30 10 92Q66 30 50 -30Z" fill={tones[i%5]} opacity=0.4/></repeat>
          <path d="M138 106L184 114L176 124L142 118Z" fill=#26221c/><circle cx=160 cy=111 r=8 fill=#26221c/><path d="M160 106L166 62" stroke=#26221c sw=1.4/><path d="M170 106Q176 60 222 26Q196 70 174 108Z" fill=#5a4630 opacity=0.7/>
  more-sublime:
    tap: You have painted a waterfall, and want it to feel sublime. Which change will help most?
    answer: Hide its top in cloud and add a speck of a traveller
    wrong:
      Put a large, smiling family in the foreground: That makes the fall a backdrop, and tames it.
      Show every rock in clear sunshine: What we can see completely, we can measure, and it stops being overwhelming.
    hint: You need a sense of scale, and something left unknown.
    why: The speck makes the fall enormous, and the cloud lets it go on for ever. American painters used such devices for Niagara and the Andes.
  nature-role:
    timeline: Order these pictures by date, using the role that nature plays in each.
    answer:
      One rock and one tree, as props for a holy story: about 1305
      A gentle meadow behind a large, calm Madonna: about 1506
      A sea of fog confronting a lone walker: about 1818
    hint: The setting gradually takes over from the story.
    why: Nature goes from prop, to backdrop, to main character. For many Romantics it carried the awe that altarpieces once had.
