takeaway: A convolution slides one small grid of weights across a picture, marking every place where its pattern appears.
keywords: [convolution, filter, edge detection, kernel, feature map, CNN, computer vision, pixels]
steps:
  everywhere:
    title: An edge is an edge anywhere
    icon: framed-picture
    text: A neuron wired to every pixel of a megapixel photo needs a million weights. Worse, after learning to spot a whisker at the top left, it would know nothing about whiskers at the bottom right. What would be thriftier?
    reveal: Make one **tiny** detector, and slide it over the whole picture.
  filter:
    text: The detector is a small grid of weights called a **filter**. Lay it on a patch, multiply each pixel by the weight above it, and add. This one computes "right column minus left column". Sliding it along is **convolution**, and the results form a **feature map**.
    figure:
      alt: A strip three pixels high has columns of brightness 1, 1, 1, 5, 5, 5, 5, 1, 1. A slider moves a filter whose rows are minus 1, 0, 1 along it, and each result appears underneath.
      caption: Larger numbers are brighter. All three rows use the weights shown on top.
      drawing:
        height: 200
        sliders:
          position: { label: Position, min: 1, max: 7, step: 1, value: 2 }
        let: { pixels: [1, 1, 1, 5, 5, 5, 5, 1, 1] }
        svg: |
          <repeat n=27><rect x={16+(i%9)*32} y={32+floor(i/9)*32} w=31 h=31 fill="{pixels[i%9] == 1 ? '#454B57' : '#E4E0D2'}"/><text x={32+(i%9)*32} y={48+floor(i/9)*32} color="{pixels[i%9] == 1 ? 'white' : 'black'}">{pixels[i%9]}</text></repeat>
          <rect x={position*32-16} y=4 w=95 h=27 rx=4 fill=orange-mid/><rect x={position*32-16} y=31 w=95 h=97 fill=none stroke=orange-mid sw=4/><repeat n=3><text x={position*32+i*32} y=17 color=black bold>{i-1}</text></repeat>
          <arrow from={32+position*32},131 to={32+position*32},158 color=orange/>
          <repeat n=7><rect x={48+i*32} y=162 w=31 h=31 rx=4 fill="{i >= position ? 'surface' : pixels[i+2] > pixels[i] ? 'teal-soft' : pixels[i+2] < pixels[i] ? 'red-soft' : 'grey-soft'}"/><text x={63.5+i*32} y=178 bold if="i < position">{3*(pixels[i+2]-pixels[i])}</text></repeat>
  patches:
    match: A 3 × 3 filter subtracts a patch's left column from its right column. Match each patch to the result.
    figure: filter
    answer:
      Dark on the left, bright on the right: Positive
      Bright on the left, dark on the right: Negative
      Very bright all over: Zero
    hint: Slide the filter onto each edge of the stripe, and into its middle.
    why: Equal columns cancel, however bright they are. The filter responds to change, and its sign gives the direction.
  horizon:
    tap: A filter whose rows are all −1, 0, 1 passes over a level horizon, with bright sky above dark sea. What does it report?
    answer: Zero all the way along
    wrong:
      A strong positive line: Each column holds the same mixture of sky and sea, so the sides cancel.
      A strong negative line: A negative result needs the left to be brighter than the right.
      Positive in the sky and negative in the sea: Any even patch gives zero, whether bright or dark.
    hint: Compare the left and right columns of a patch on the horizon.
    why: This filter is blind to horizontal edges. Finding them takes a second filter, turned through a right angle.
  many-filters:
    text: So a layer has many filters, each making its own map. Nobody types in their weights. They start at random and are learnt by backpropagation. Yet networks trained on photographs grow edge detectors in their first layer again and again.
    figure:
      alt: A picture of a bright block letter T, and two feature maps. One shows only its vertical edges, and the other only its horizontal edges.
      caption: The maps show the strength of the response, ignoring its sign.
      drawing:
        height: 124
        svg: |
          <repeat n=3><rect x={6+i*106} y=4 w=96 h=96 rx=6 fill=#343945/></repeat><path d="M22 20h64v22h-21v44h-22v-44h-21Z" fill=#E4E0D2/>
          <path d="M128 20v22M192 20v22M149 42v44M171 42v44" stroke=orange-mid sw=4/><path d="M234 20h64M234 42h21M277 42h21M255 86h22" stroke=teal-mid sw=4/>
          <text x=54 y=114>Picture</text><text x=160 y=114>Vertical</text><text x=266 y=114>Horizontal</text>
  map-width:
    gap: A 3 × 3 filter slides over a picture 28 pixels wide, one pixel at a time, never overhanging the edge. Its feature map is ___ values wide.
    answer: 26
    hint: Think about which columns the filter's centre can reach.
    why: The centre cannot sit on the first or last column, leaving 28 − 2. Networks often pad the border with zeros to keep the size.
  sharing:
    text: The same nine weights are used at every position, so an edge seen anywhere teaches the filter about edges everywhere. And if the object moves three pixels to the right, its pattern in the feature map simply moves three to the right as well.
  weight-count:
    estimate: A layer has 20 filters, each 3 × 3, and scans a grey photo of 1,000 × 1,000 pixels. Ignoring biases, how many weights must it learn?
    answer: 180
    unit: weights
    tolerance: 0
    hint: Does a filter get new weights when it moves?
    why: 20 × 9 = 180, whatever the size of the photo. Twenty neurons wired to every pixel would need 20 million.
