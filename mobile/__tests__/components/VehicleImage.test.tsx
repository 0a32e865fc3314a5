import { render, screen } from '@testing-library/react-native'

import VehicleImage from '@/components/marketplace/VehicleImage'

test("the cache key leaves out the URL's signature", async () => {
  await render(<VehicleImage url="https://api.test/media/car.webp?expires=1&signature=abc" />)

  const [image] = screen.container.queryAll(({ props }) => 'cachePolicy' in props)

  expect(image?.props.source).toMatchObject([{ cacheKey: 'https://api.test/media/car.webp' }])
})
